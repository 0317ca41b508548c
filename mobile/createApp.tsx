import { provideServices, type Services } from "@context/services";
import { startSession } from "@lib/accounts/session";
import { watchConnection } from "@lib/data/connection";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, ReactElement } from "react";

const routes = require.context("./app");

/** Starts the app on an entry's services, and returns the component for the entry to register. */
export function createApp(services: Services): ComponentType {
  provideServices(services);
  void preventAutoHideAsync();
  watchConnection();
  void startSession();

  return function App(): ReactElement {
    return <ExpoRoot context={routes} />;
  };
}
