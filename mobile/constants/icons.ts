import type glyphMap from "@assets/icons/glyphMap.json";

/** Run `npm run icons:build` after using a new name from Material Design Icons. */
export type IconName = keyof typeof glyphMap;
