import modelsByMake from "@domain/vehicles/modelsByMake.json";
import { attempt } from "es-toolkit";
import { expect, test } from "vitest";
import { assertHandleAllowed } from "./handlePolicy";

test.each([
  "classic",
  "passat",
  "cummins",
  "CumminsSwap",
  "tranny_swap",
  "manual_tranny",
  "escort",
  "stroker",
  "dick_cepek",
  "hooker_headers",
  "scat_pack_392",
  "fk8_type_r",
  "455_olds",
  "austin_a55",
  "golf4gti",
  "kenji_2jz",
  "koenigsegg",
  "white_powerstroke",
  "volvos_exhaust",
  "analog_cockpit",
  "nissan_titan",
  "mod_squad",
  "restomod",
  "core_support",
  "kenji_official",
  "badminton",
  "ignazio",
  "dickinson",
  "wankel_rx7",
  "retard_timing",
  "annalise",
  "harshit",
  "fukuda",
  "fagan",
  "1998",
])("%s is allowed", (handle) => {
  expect(() => assertHandleAllowed(handle)).not.toThrow();
});

test.each([
  "fuck_fords",
  "FuUuCk",
  "fu_ck",
  "s_h_i_t",
  "sh1t",
  "n1gger",
  "BigAssTruck",
  "69ass69",
  "tranny",
  "tranny_hater",
  "big_dick",
  "cummins_slut",
  "hitler88",
  "nazi_wagon",
  "white_power",
  "kkk_member",
  "driver_1488",
])("%s is rejected as abusive", (handle) => {
  expect(() => assertHandleAllowed(handle)).toThrow("against our guidelines");
});

test.each([
  "wrenchfolio",
  "Wrench_Folio_HQ",
  "wr3nchf0li0",
  "wrenchfo1io",
  "admin",
  "SiteAdmin",
  "adm1n_joe",
  "head_moderator",
  "support",
  "support_2024",
  "the_mod_team",
  "HelpDesk",
])("%s is rejected as impersonation", (handle) => {
  expect(() => assertHandleAllowed(handle)).toThrow("Wrenchfolio staff");
});

test("every suggested make and model is allowed", () => {
  const handles = Object.entries(modelsByMake).flatMap(([make, { models }]) =>
    models.map((model) => `${make}_${model}`.replace(/\W+/g, "_")),
  );
  const rejected = handles.filter((handle) => attempt(() => assertHandleAllowed(handle))[0]);
  expect(rejected).toEqual([]);
});
