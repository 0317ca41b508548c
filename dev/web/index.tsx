import "@expo/metro-runtime";
import "./inactiveScreens.css";
import "./phoneColumn.css";
import "./scrollMargin.css";
import { createApp } from "@wrenchfolio/mobile/createApp";
import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { createHttpMediaStore } from "../../release/app/services/httpMediaStore";
import { DEMO_OPERATOR } from "../stand-ins/demoOperator";
import { createEmulatorClients } from "../stand-ins/emulatorClients";
import { createOutboxPushReceiver } from "../stand-ins/outboxPushReceiver";
import { LOOPBACK, getPortOffset, getPorts, STACK_OFFSETS } from "../stand-ins/ports";
import { withDemoSignIn } from "../stand-ins/withDemoSignIn";
import { DatePicker } from "./services/DatePicker";
import { files } from "./services/files";
import { maps } from "./services/maps";
import { notifications } from "./services/notifications";
import { openSettings } from "./services/openSettings";
import { printer } from "./services/printer";
import { putFile } from "./services/putFile";
import { sessionStorage } from "./services/sessionStorage";
import { sharing } from "./services/sharing";

const offset = getPortOffset(Number(location.port));
const ports = getPorts(offset);
const firebase = createEmulatorClients({ host: LOOPBACK, ports, persistence: browserLocalPersistence });

const App = createApp({
  operator: DEMO_OPERATOR,
  firebase,
  media: createHttpMediaStore(`http://${LOOPBACK}:${ports.photos}`, firebase.auth, putFile),
  push: createOutboxPushReceiver(firebase),
  sessionStorage,
  DatePicker,
  maps,
  sharing,
  files,
  printer,
  notifications,
  openSettings,
});

// Only the development stack holds the demo.
registerRootComponent(offset < STACK_OFFSETS.test ? withDemoSignIn(App, firebase.auth) : App);
