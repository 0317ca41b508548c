// Mocks for the native modules that jest-expo does not cover. Most are supplied by their own packages.
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
// expo-router/testing-library installs Reanimated's own mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// Without layout measurements FlashList renders no rows, and the package's own jestSetup is broken in 2.0.2.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
  useFlashListContext: jest.fn(),
}));

jest.mock("react-native-maps", () => {
  const { View } = jest.requireActual("react-native");
  class MapView extends View {
    animateToRegion() {}
  }
  class Circle extends View {}
  class Marker extends View {}
  return { __esModule: true, default: MapView, Circle, Marker, PROVIDER_GOOGLE: "google" };
});

jest.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  cancelScheduledNotificationAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Hermes has no Buffer. When it exists, @exodus/bytes mistakes Expo's UTF-8-only TextDecoder for Node's.
Reflect.deleteProperty(globalThis, "Buffer");
