import { submitPartCall } from "@domain/catalog/calls";
import { createEventCall, joinEventCall } from "@domain/events/calls";
import { paths } from "@domain/store/paths";
import { importPartsCall } from "@domain/transfer/import/calls";
import type { Locator, Page } from "@playwright/test";
import type { Query } from "firebase-admin/firestore";
import { collectionAt, docAt } from "./admin";
import { buildProfile } from "./eventFixtures";
import { storeEvent } from "./events";
import { isCallTo, isFirestoreWrite, isPhotoUpload, type RequestPredicate } from "./faults";
import { getButton, getTextField } from "./locators";
import { makeMember, createUniqueName, type Member } from "./members";
import { getPartResult, getPartSearchBox } from "./partPicker";
import { makePart } from "./parts";
import { addPhotos, createJpegFiles, fillVehicleForm } from "./vehicleForm";
import { makeVehicle } from "./vehicles";

/** One kind of save, from its empty form to the document that it creates. */
export interface SaveScenario {
  path: string;
  fillForm?(page: Page): Promise<void>;
  submit(page: Page): Promise<void>;
  /** Defaults to `submit`. */
  retry?(page: Page): Promise<void>;
  /** True if the screen reads a committed save on reconnect, which leaves nothing to retry. */
  refetchesOnReconnect?: boolean;
  isSaveRequest: RequestPredicate;
  /** Defaults to the message of a write that timed out. */
  timeoutMessage?: string;
  getConfirmation(page: Page): Locator;
  /** Matches each document that the save creates. */
  savedDocuments: Query;
}

export const SAVE_SCENARIOS: Record<string, (member: Member) => Promise<SaveScenario>> = {
  async vehicle(member) {
    return {
      path: "/vehicles/new",
      fillForm: fillVehicleForm,
      submit: (page) => getButton(page, "Save").click(),
      isSaveRequest: isFirestoreWrite,
      getConfirmation: (page) => page.getByRole("heading", { name: "1998 Toyota Supra" }),
      savedDocuments: collectionAt(paths.vehicles).where("owner_id", "==", member.id),
    };
  },

  async part(member) {
    const [vehicle, part] = await Promise.all([makeVehicle(member), makePart()]);
    return {
      path: `/vehicles/${vehicle.id}`,
      async fillForm(page) {
        await getButton(page, "Add part").click();
        await getPartSearchBox(page).fill(part.brand);
        await getPartResult(page, part).click();
        await getTextField(page, "Cost").fill("450.00");
      },
      submit: (page) => getButton(page, "Add").click(),
      isSaveRequest: isFirestoreWrite,
      getConfirmation: (page) => page.getByRole("link", { name: part.brand }).filter({ hasText: "$450.00" }),
      savedDocuments: collectionAt(paths.records(vehicle.id)),
    };
  },

  async milestone(member) {
    const vehicle = await makeVehicle(member);
    return {
      path: `/vehicles/${vehicle.id}`,
      async fillForm(page) {
        await getButton(page, "Add milestone").click();
        await getTextField(page, "Title").fill("First start");
      },
      submit: (page) => getButton(page, "Save").click(),
      isSaveRequest: isFirestoreWrite,
      getConfirmation: (page) => page.getByRole("group", { name: "Milestone: 1" }),
      savedDocuments: collectionAt(paths.milestones(vehicle.id)),
    };
  },

  async comment() {
    const vehicle = await makeVehicle(await makeMember());
    return {
      path: `/vehicles/${vehicle.id}?section=comments`,
      fillForm: (page) => getTextField(page, "Comment").fill("Which turbo?"),
      submit: (page) => getButton(page, "Post comment").click(),
      isSaveRequest: isFirestoreWrite,
      // The list also shows a pending comment, so only the cleared field confirms the save.
      getConfirmation: (page) => getTextField(page, "Comment").and(page.locator(":placeholder-shown")),
      savedDocuments: collectionAt(paths.comments(vehicle.id)),
    };
  },

  async follow(member) {
    const vehicle = await makeVehicle(await makeMember(), { nickname: "Shiro" });
    return {
      path: `/vehicles/${vehicle.id}`,
      submit: (page) => getButton(page, "Follow Shiro").click(),
      // The SDK resends the write, and the button must then show the result by itself.
      retry: async () => {},
      isSaveRequest: isFirestoreWrite,
      getConfirmation: (page) => getButton(page, "Following Shiro"),
      savedDocuments: collectionAt(paths.follows).where("follower_id", "==", member.id),
    };
  },

  async "custom part"(member) {
    const vehicle = await makeVehicle(member);
    return {
      path: `/vehicles/${vehicle.id}/parts/add`,
      async fillForm(page) {
        await getPartSearchBox(page).fill("billet shift knob");
        await getButton(page, "Add custom part").click();
        await getTextField(page, "Brand").fill(createUniqueName("Brand"));
      },
      submit: (page) => getButton(page, "Submit for review").click(),
      isSaveRequest: isCallTo(submitPartCall),
      getConfirmation: (page) => page.getByRole("link", { name: "Billet Shift Knob" }),
      savedDocuments: collectionAt(paths.parts).where("submitted_by", "==", member.id),
    };
  },

  async event(member) {
    return {
      path: "/events/new",
      async fillForm(page) {
        await getTextField(page, "Title").fill("Sunrise Run");
        await getButton(page, "Place").click();
        await page.getByRole("searchbox").fill("mill valley");
        await getButton(page, "Mill Valley, CA").click();
        await page.getByLabel("Start date").fill(`${new Date().getFullYear() + 1}-07-10`);
      },
      submit: (page) => getButton(page, "Create event").click(),
      isSaveRequest: isCallTo(createEventCall),
      getConfirmation: (page) => page.getByRole("heading", { name: "Sunrise Run" }),
      savedDocuments: collectionAt(paths.events).where("host_id", "==", member.id),
    };
  },

  async attendance() {
    const event = await storeEvent(buildProfile(), { require_plate: true, capacity: 1 });
    return {
      path: `/events/${event.id}`,
      fillForm: (page) => getTextField(page, "License plate").fill("abc 123"),
      submit: (page) => getButton(page, "Join").click(),
      refetchesOnReconnect: true,
      isSaveRequest: isCallTo(joinEventCall),
      getConfirmation: (page) => page.getByText("You're going"),
      savedDocuments: collectionAt(paths.attendances).where("event_id", "==", event.id),
    };
  },

  async import(member) {
    const vehicle = await makeVehicle(member);
    return {
      path: `/vehicles/${vehicle.id}/import`,
      async fillForm(page) {
        await getTextField(page, "Or paste a list").fill("- Horn");
        await getButton(page, "Preview").click();
      },
      submit: (page) => getButton(page, "Import 1 part").click(),
      retry: (page) => getButton(page, "Try again").click(),
      isSaveRequest: isCallTo(importPartsCall),
      getConfirmation: (page) => page.getByText("1 part imported"),
      savedDocuments: collectionAt(paths.records(vehicle.id)),
    };
  },

  async photo(member) {
    const files = await createJpegFiles(1);
    return {
      path: "/vehicles/new",
      submit: (page) => addPhotos(page, files),
      retry: (page) => getButton(page, "Retry photo 1").click(),
      isSaveRequest: isPhotoUpload,
      timeoutMessage: "The connection stalled. Try again.",
      getConfirmation: (page) => page.getByText("Cover", { exact: true }),
      savedDocuments: docAt(paths.profile(member.id)).collection("uploads"),
    };
  },
};
