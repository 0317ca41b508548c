// Expo transpiles only this file. The tsx require hook lets it import other TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createNativeConfig } from "../../release/app/nativeConfig";

// The Maps keys are optional in development: without them only the map tiles fail to load.
process.env.GOOGLE_MAPS_IOS_KEY ||= "none";
process.env.GOOGLE_MAPS_ANDROID_KEY ||= "none";

export default {
  ...createNativeConfig("test.wrenchfolio.dev", "../../release/app/assets"),
  name: "Wrenchfolio Dev",
} satisfies ExpoConfig;
