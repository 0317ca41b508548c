import type { ExpoConfig } from "expo/config";
import { PALETTES } from "../../mobile/constants/colors";
import { version } from "./package.json";

/** Returns the environment variables `names`, or throws naming the missing ones. Expo loads .env first. */
export function readSettings<Name extends string>(...names: Name[]): Record<Name, string> {
  const settings = process.env as Record<string, string>;
  const missing = names.filter((name) => !settings[name]);
  if (missing.length > 0)
    throw new Error(`Missing settings: ${missing.join(", ")}. See release/app/.env.example.`);
  return settings;
}

/** The Expo config shared by all native builds. `assetsDirectory` is relative to the calling entry. */
export function createNativeConfig(appId: string, assetsDirectory: string): ExpoConfig {
  const mapsKeys = readSettings("GOOGLE_MAPS_IOS_KEY", "GOOGLE_MAPS_ANDROID_KEY");
  const { canvas, accent } = PALETTES.dark;
  return {
    name: "Wrenchfolio",
    slug: "wrenchfolio",
    scheme: "wrenchfolio",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetsDirectory}/icon.png`,
    ios: { bundleIdentifier: appId, buildNumber: "1", config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      versionCode: 1,
      // The offline cache contains costs and private notes.
      allowBackup: false,
      // Without it, Android 12 and later deliver a reminder at an approximate time.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      adaptiveIcon: { foregroundImage: `${assetsDirectory}/adaptive-icon.png`, backgroundColor: canvas },
    },
    plugins: [
      "expo-router",
      "@react-native-community/datetimepicker",
      [
        "expo-splash-screen",
        { image: `${assetsDirectory}/splash.png`, imageWidth: 160, backgroundColor: canvas },
      ],
      ["expo-notifications", { icon: `${assetsDirectory}/adaptive-icon.png`, color: accent }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-image-picker",
        {
          photosPermission: "Wrenchfolio adds the photos you pick to your vehicles, build log and profile.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Wrenchfolio uses your location to find events near you, only while Events is open.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links Core Motion, so App Store Connect requires this text although no prompt shows it.
          motionUsagePermission: "Wrenchfolio doesn't read your motion or fitness activity.",
        },
      ],
      [
        "react-native-maps",
        {
          iosGoogleMapsApiKey: mapsKeys.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: mapsKeys.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
    ],
  };
}
