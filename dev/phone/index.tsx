import { createApp } from "@wrenchfolio/mobile/createApp";
import { authPersistence, createNativeServices } from "@wrenchfolio/release-app/nativeServices";
import { syncNativeAppearance } from "@wrenchfolio/release-app/services/appearance";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { DEMO_OPERATOR } from "../stand-ins/demoOperator";
import { createEmulatorClients } from "../stand-ins/emulatorClients";
import { createOutboxPushReceiver } from "../stand-ins/outboxPushReceiver";
import { getPortOffset, getPorts } from "../stand-ins/ports";
import { withDemoSignIn } from "../stand-ins/withDemoSignIn";

// The emulators run on the same host as the Metro server.
const { hostname: host, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const ports = getPorts(getPortOffset(Number(port)));
const firebase = createEmulatorClients({ host, ports, persistence: authPersistence });

const App = createApp({
  ...createNativeServices(firebase, `http://${host}:${ports.photos}`, DEMO_OPERATOR),
  push: createOutboxPushReceiver(firebase),
});

syncNativeAppearance();
registerRootComponent(withDemoSignIn(App, firebase.auth));
