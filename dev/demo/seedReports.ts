import { randomUUID } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import type { Comment } from "@domain/comments/comment";
import type { CarEvent } from "@domain/events/event";
import type { ReportReason, ReportTarget } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { createProfile } from "@functions/accounts/createProfile";
import { handleCommentChange } from "@functions/comments/handleCommentChange";
import { createEvent } from "@functions/events/saveEvent";
import { buildReportId, submitReport } from "@functions/safety/submitReport";
import { suspendUser } from "@functions/safety/suspensions";
import { docAt } from "@functions/shared/firestore";
import { getAuth } from "firebase-admin/auth";
import { Timestamp } from "firebase-admin/firestore";
import { DateTime } from "luxon";
import type { Demo } from "./Demo";
import { DEMO_PASSWORD, type BuilderId } from "./builders";

type DemoReport = [
  reporter: BuilderId,
  ageInDays: number,
  target: ReportTarget,
  reason: ReportReason,
  note?: string,
];

async function seedOffender(id: string, handle: string, bio: string | null): Promise<Profile> {
  const email = `${handle}@wrenchfolio.test`;
  await getAuth().createUser({ uid: id, email, emailVerified: true, password: DEMO_PASSWORD });
  const profile = await createProfile({ id }, { handle, garage_public: true });
  await docAt(paths.profile(id)).update({ bio });
  return profile;
}

async function seedSpamComment(demo: Demo, author: Profile): Promise<Comment> {
  const comment: Comment = {
    id: randomUUID(),
    vehicle_id: "theo-gti",
    author_id: author.id,
    author_handle: author.handle,
    author_avatar_url: null,
    body: "Genuine coilovers, 80% off, today only!! Gift cards accepted. Message me before they're gone.",
    reply_to_id: null,
    reply_to_handle: null,
    created_at: demo.daysAgo(1.2),
    deleted: false,
  };
  await docAt(paths.comment(comment.vehicle_id, comment.id)).create({
    ...comment,
    created_at: Timestamp.fromMillis(comment.created_at),
  });
  await handleCommentChange({}, { before: null, after: comment });
  return comment;
}

function seedStreetRace(demo: Demo, host: Profile): Promise<CarEvent> {
  const timezone = "America/Los_Angeles";
  const start = DateTime.fromMillis(demo.daysAgo(-5), { zone: timezone }).startOf("day").set({ hour: 23 });
  return createEvent(host, {
    id: randomUUID(),
    title: "Midnight Highway Pulls",
    type: "drive",
    description: "Rolling starts from 60, winner takes the pot. Cover your plates.",
    starts_at: start.toMillis(),
    ends_at: start.plus({ hours: 2 }).toMillis(),
    timezone,
    place_name: "Tacoma",
    place_state: "WA",
    spot_name: null,
    lat: 47.2529,
    lng: -122.4443,
    capacity: null,
    require_plate: false,
    is_public: false,
  });
}

/** Seeds open reports about each kind of target, one of them unfounded, and a suspended account. */
export async function seedReports(demo: Demo): Promise<void> {
  const spammer = await seedOffender(
    "dex",
    "dex_deals",
    "Official Wrenchfolio parts dealer. Ask me for a discount.",
  );
  const { id, vehicle_id } = await seedSpamComment(demo, spammer);
  const race = await seedStreetRace(demo, await seedOffender("nico", "nico_nitrous", null));

  const reports: DemoReport[] = [
    ["theo", 1.1, { type: "comment", id, vehicle_id }, "spam", "Asked me to pay in gift cards."],
    ["priya", 0.9, { type: "comment", id, vehicle_id }, "spam"],
    ["marcus", 0.5, { type: "event", id: race.id }, "danger", "This is a public freeway."],
    ["rosa", 0.3, { type: "profile", id: spammer.id }, "impersonation"],
    [
      "walt",
      0.1,
      { type: "vehicle", id: "kenji-gr-supra" },
      "other",
      "Listed as a Toyota. It is clearly a BMW.",
    ],
  ];
  for (const [reporterId, ageInDays, target, reason, note = null] of reports) {
    await submitReport({ id: reporterId }, { target, reason, note });
    await docAt(paths.report(buildReportId(reporterId, target))).update({
      created_at: Timestamp.fromMillis(demo.daysAgo(ageInDays)),
    });
  }

  await suspendUser((await seedOffender("rex", "roadrage_rex", null)).id, "harassment");
}
