import { randomUUID } from "node:crypto";
import type { FirebaseClients } from "@context/services";
import type { Call } from "@domain/store/calls";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import { createEmulatorClients } from "../../dev/stand-ins/emulatorClients";
import { LOOPBACK } from "../../dev/stand-ins/ports";
import type { Login } from "./members";
import { stack } from "./stack";

// The SDK logs every refused write, and tests ask for many.
setLogLevel("silent");

/** The SDK as the app holds it: subject to the rules, and calling the functions over HTTP. */
export interface Client extends FirebaseClients {
  call<Input, Output>(contract: Call<Input, Output>, input: Input): Promise<Output>;
}

export function signedOutClient(): Client {
  const clients = createEmulatorClients({
    host: LOOPBACK,
    ports: stack.ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return {
    ...clients,
    call: async <Input, Output>({ name }: Call<Input, Output>, input: Input) =>
      (await httpsCallable<Input, Output>(clients.functions, name)(input)).data,
  };
}

export async function clientOf({ email, password }: Login): Promise<Client> {
  const client = signedOutClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}
