import { createFunctions } from "@functions/index";
import { initializeApp } from "firebase-admin/app";
import { onRequest } from "firebase-functions/https";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import { onSchedule } from "firebase-functions/scheduler";
import { createSmtpMailSender } from "./mail/smtpMailSender";
import { firestorePhotoStorage } from "./photos/firestorePhotoStorage";
import { createPhotoApi } from "./photos/photoApi";
import { sweepUnusedPhotos } from "./photos/unusedPhotos";

const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM", {
  description: "The sender of sign-in codes, such as Wrenchfolio <hello@example.com>",
});

initializeApp();
setGlobalOptions({ secrets: [smtpUrl] });

const mail = createSmtpMailSender(() => ({ url: smtpUrl.value(), from: mailFrom.value() }));

export = {
  ...createFunctions({ mail, media: firestorePhotoStorage }),
  // The defaults (256 MiB, concurrency 80) leave too little memory to decode uploads.
  photos: onRequest({ memory: "2GiB", concurrency: 16 }, createPhotoApi(firestorePhotoStorage)),
  sweepUnusedPhotos: onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540 }, () =>
    sweepUnusedPhotos(firestorePhotoStorage),
  ),
};
