import { photoDirectories } from "@domain/media/photos";
import {
  dismissReportsCall,
  liftSuspensionCall,
  submitReportCall,
  upholdReportCall,
  type Enforcement,
} from "@domain/safety/calls";
import { MAX_REPORT_NOTE_LENGTH, type Report, type ReportTarget } from "@domain/safety/report";
import type { Call } from "@domain/store/calls";
import { paths } from "@domain/store/paths";
import { dismissReports, upholdReport } from "@functions/safety/resolveReports";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { collectionAt, docAt, media, readDoc, readDocs } from "../support/admin";
import { clientOf, signedOutClient, type Client } from "../support/clients";
import { createComment, readNotifications } from "../support/community";
import { readEvent, storeAttendees, storeEvent } from "../support/events";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { createPhoto } from "../support/photos";
import {
  buildEnforcement,
  buildReportInput,
  createReport,
  getCommentTarget,
  readReport,
} from "../support/safety";
import { makeVehicle } from "../support/vehicles";

const REPORTED_TEXT = "Cheap turbos, gift cards only";

let moderatorClient: Client;
let owner: Member;
let reporter: Member;

const TARGET_FACTORIES: Record<ReportTarget["type"], () => Promise<ReportTarget>> = {
  vehicle: async () => ({
    type: "vehicle",
    id: (await makeVehicle(owner, { description: REPORTED_TEXT })).id,
  }),
  comment: async () =>
    getCommentTarget(await createComment(owner, await makeVehicle(reporter), { body: REPORTED_TEXT })),
  async event() {
    const { id } = await storeEvent(owner, { description: REPORTED_TEXT, spot_name: null, is_public: false });
    return { type: "event", id };
  },
  async profile() {
    await docAt(paths.profile(owner.id)).update({ bio: REPORTED_TEXT });
    return { type: "profile", id: owner.id };
  },
};

const reportProfile = (user = reporter) => createReport(user, { type: "profile", id: owner.id });
const readOpenReports = () => readDocs<Report>(collectionAt(paths.reports).where("owner_id", "==", owner.id));
const callUphold = (report: Report, overrides?: Partial<Enforcement>) =>
  moderatorClient.call(upholdReportCall, buildEnforcement(report, overrides));

beforeAll(async () => {
  moderatorClient = await clientOf(await makeMember({ moderator: true }));
});

beforeEach(async () => {
  [owner, reporter] = await Promise.all([makeMember(), makeMember()]);
});

describe.each(Object.entries(TARGET_FACTORIES))("a reported %s", (_type, createTarget) => {
  test("is stored with its owner and a copy of its text", async () => {
    const target = await createTarget();
    await (await clientOf(reporter)).call(submitReportCall, buildReportInput(target));
    expect(await readReport(reporter, target)).toMatchObject({
      owner_id: owner.id,
      owner_handle: owner.handle,
      text: REPORTED_TEXT,
    });
  });

  test("is rejected from its owner", async () => {
    await expect(createReport(owner, await createTarget())).rejects.toThrow("report yourself");
  });

  test("is rejected if it does not exist", async () => {
    await expect(
      createReport(reporter, { ...(await createTarget()), id: createUniqueName() }),
    ).rejects.toThrow("no longer there");
  });

  test("loses its text when a moderator removes it", async () => {
    const report = await createReport(reporter, await createTarget());
    await callUphold(report);
    expect(JSON.stringify(await readDoc(report.target_path))).not.toContain(REPORTED_TEXT);
  });
});

describe("submitReport", () => {
  test("stores one report per reporter and target", async () => {
    await reportProfile();
    await reportProfile();
    expect(await readOpenReports()).toHaveLength(1);
  });

  test("treats another user's private vehicle as missing", async () => {
    const { id } = await makeVehicle(await makeMember({ garage_public: false }));
    await expect(createReport(reporter, { type: "vehicle", id })).rejects.toThrow("no longer there");
  });

  test("accepts a comment on the reporter's own private vehicle", async () => {
    const privateOwner = await makeMember({ garage_public: false });
    const comment = await createComment(owner, await makeVehicle(privateOwner));
    expect(await createReport(privateOwner, getCommentTarget(comment))).toMatchObject({ text: comment.body });
  });

  test.each([
    [{ note: "x".repeat(MAX_REPORT_NOTE_LENGTH + 1) }, "Keep it to 500"],
    [{ reason: "other" }, "Tell us what's wrong"],
    [{ target: { type: "profile", id: "a/private/settings" } }, "not valid"],
  ] as const)("rejects invalid input %#", async (overrides, expectedMessage) => {
    const input = buildReportInput({ type: "profile", id: owner.id }, overrides);
    await expect((await clientOf(reporter)).call(submitReportCall, input)).rejects.toThrow(expectedMessage);
  });

  test("rejects a signed-out caller", async () => {
    const input = buildReportInput({ type: "profile", id: owner.id });
    await expect(signedOutClient().call(submitReportCall, input)).rejects.toThrow("Sign in");
  });
});

describe("dismissReports", () => {
  test("deletes only the listed reports", async () => {
    const [seen, unseen] = [await reportProfile(), await reportProfile(await makeMember())];
    await moderatorClient.call(dismissReportsCall, { report_ids: [seen.id] });
    expect(await readOpenReports()).toEqual([unseen]);
  });

  test("rejects a report about the moderator", async () => {
    const { id } = await reportProfile();
    await expect(dismissReports(owner, { report_ids: [id] })).rejects.toThrow("Another moderator");
  });
});

describe("upholdReport", () => {
  test("deletes every report about the target", async () => {
    await reportProfile(await makeMember());
    await callUphold(await reportProfile());
    expect(await readOpenReports()).toEqual([]);
  });

  test("tells the owner the reason, without an actor", async () => {
    await callUphold(await reportProfile(), { violation: "harassment" });
    expect(await readNotifications(owner)).toMatchObject([
      { kind: "content_removed", detail: "Reason: Harassment or hate", actor_id: null },
    ]);
  });

  test("deletes a removed profile picture from the store", async () => {
    const avatar_url = await createPhoto(photoDirectories.avatar(owner.id));
    await docAt(paths.profile(owner.id)).update({ avatar_url });
    await callUphold(await reportProfile());
    await expect.poll(async () => (await fetch(avatar_url)).status).toBe(404);
  });

  test("cancels a removed event and tells its attendees", async () => {
    const event = await storeEvent(owner);
    await storeAttendees(event, [reporter]);
    await callUphold(await createReport(reporter, { type: "event", id: event.id }));
    expect(await readEvent(event.id)).toMatchObject({ status: "cancelled", is_public: false });
    await expect.poll(() => readNotifications(reporter)).toMatchObject([{ kind: "event_cancelled" }]);
  });

  test("rejects a report that another moderator has resolved", async () => {
    const report = await reportProfile();
    await dismissReports({ id: createUniqueName() }, { report_ids: [report.id] });
    await expect(callUphold(report)).rejects.toThrow("already been reviewed");
  });

  test("rejects a report about the moderator", async () => {
    const enforcement = buildEnforcement(await reportProfile());
    await expect(upholdReport({ media }, owner, enforcement)).rejects.toThrow("Another moderator");
  });

  test("rejects an enforcement without an action", async () => {
    await expect(callUphold(await reportProfile(), { remove_content: false })).rejects.toThrow("or both");
  });

  test("can suspend the owner and keep the content", async () => {
    const report = await createReport(reporter, await TARGET_FACTORIES.vehicle());
    await callUphold(report, { remove_content: false, suspend_owner: true });
    expect(await readDoc(paths.suspension(owner.id))).toMatchObject({ violation: "spam" });
    expect(await readDoc(report.target_path)).toMatchObject({ description: REPORTED_TEXT });
  });
});

describe.each<[string, Call<object>, object]>([
  ["dismissReports", dismissReportsCall, { report_ids: ["report"] }],
  ["upholdReport", upholdReportCall, buildEnforcement({ id: "report" })],
  ["liftSuspension", liftSuspensionCall, { user_id: "user" }],
])("%s", (_name, contract, input) => {
  test("rejects a member without the moderator role", async () => {
    await expect((await clientOf(reporter)).call(contract, input)).rejects.toThrow("Only moderators");
  });

  test("rejects a signed-out caller", async () => {
    await expect(signedOutClient().call(contract, input)).rejects.toThrow("Sign in");
  });
});
