import { createFunctions } from "@functions/index";
import { initializeApp } from "firebase-admin/app";
import { onRequest } from "firebase-functions/https";
import { firestorePhotoStorage } from "./photos/firestorePhotoStorage";
import { photoApi } from "./photos/photoApi";

initializeApp();

export = {
  ...createFunctions({ media: firestorePhotoStorage }),
  // The defaults (256 MiB, concurrency 80) leave too little memory to decode uploads.
  photos: onRequest({ memory: "2GiB", concurrency: 16 }, photoApi(firestorePhotoStorage)),
};
