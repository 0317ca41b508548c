import { expect, test } from "vitest";
import { matchPhotos } from "./matchPhotos";
import { VEHICLES } from "./vehicles";

const match = (...files: string[]) => Object.fromEntries(matchPhotos(files, VEHICLES));

test("numbered photos of one car go to one vehicle, chosen by colour", () => {
  expect(match("subaru-wrx-red-2.jpg", "subaru-wrx-red-1.jpg", "Subaru WRX.PNG")).toEqual({
    "sam-wrx": ["subaru-wrx-red-1.jpg", "subaru-wrx-red-2.jpg"],
    "maya-wrx": ["Subaru WRX.PNG"],
  });
});

test("the longer model name wins", () => {
  expect(match("toyota-gr-supra.jpg")).toEqual({ "kenji-gr-supra": ["toyota-gr-supra.jpg"] });
});

test("other cars and other files are left out", () => {
  expect(match("toyota-corolla-1.jpg", "subaru-wrx.csv")).toEqual({});
});
