import type { Demo } from "./Demo";
import { backdateNotifications } from "./backdateNotifications";
import { seedBuildLogs } from "./build-log/seedBuildLogs";
import { seedCatalog } from "./catalog/seedCatalog";
import { seedSubmissions } from "./catalog/seedSubmissions";
import { seedBuilders } from "./seedBuilders";
import { seedCommunity } from "./seedCommunity";
import { seedEvents } from "./seedEvents";
import { seedReports } from "./seedReports";
import { seedVehicles } from "./seedVehicles";

/**
 * Run in order, with firebase-admin connected and the triggers off. A step calls the server's own
 * handlers for whatever a trigger would have worked out.
 */
export const STEPS: Record<string, (demo: Demo) => Promise<void>> = {
  catalog: seedCatalog,
  builders: seedBuilders,
  vehicles: seedVehicles,
  "custom parts": seedSubmissions,
  "build logs": seedBuildLogs,
  community: seedCommunity,
  events: seedEvents,
  reports: seedReports,
  notifications: backdateNotifications,
};
