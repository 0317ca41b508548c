import { DateTime } from "luxon";
import { runWithoutTriggers } from "../tools/stack/emulators";
import type { Stack } from "../tools/stack/layout";
import type { Demo } from "./Demo";
import { createDemoPhotos } from "./photos";
import { STEPS } from "./steps";

export async function seedDemo(
  stack: Stack,
  directories: { catalog?: string; photos?: string },
): Promise<void> {
  const now = DateTime.now();
  const demo: Demo = {
    daysAgo: (days) => Math.round(now.minus({ days }).toMillis()),
    photos: createDemoPhotos(stack, directories.photos),
    catalogDirectory: directories.catalog,
  };
  await runWithoutTriggers(stack, async () => {
    for (const [name, step] of Object.entries(STEPS)) {
      console.log(`Seeding ${name}…`);
      await step(demo);
    }
  });
}
