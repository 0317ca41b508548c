import { createFunctions } from "@functions/index";
import type { ServerServices } from "@functions/services";
import { initializeApp } from "firebase-admin/app";
import { createDiskPhotoStorage } from "../stand-ins/diskPhotoStorage";
import { createMailbox } from "../stand-ins/mailbox";
import { outboxPushSender } from "../stand-ins/outboxPushSender";
import type { Stack } from "../tools/stack/layout";
import { addTriggerRetries } from "./addTriggerRetries";
import { disableKeepAlive } from "./disableKeepAlive";
import { startSchedule } from "./schedule";

/** Written in by the bundler: the emulator first loads this file without the environment it was started in. */
declare const STACK: Stack;

initializeApp();
disableKeepAlive();

const services: ServerServices = {
  mail: createMailbox(STACK.mailFile),
  media: createDiskPhotoStorage(STACK.photoDirectory),
  push: outboxPushSender,
};

// Tests call the scheduled handlers themselves, at a moment of their choosing.
if (STACK.name === "dev") startSchedule(services);

export = addTriggerRetries(createFunctions(services));
