import { provideServices, type Services } from "@context/services";
import { clientOf } from "./clients";
import type { Login } from "./members";

/** Points the app's data layer (`@lib`) at the emulators as `login`. Only Firebase is provided. */
export async function connectAppAs(login: Login): Promise<void> {
  const firebaseOnly: Partial<Services> = { firebase: await clientOf(login) };
  provideServices(firebaseOnly as Services);
}
