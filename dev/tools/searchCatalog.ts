import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { provideServices, type Services } from "@context/services";
import { searchCatalog } from "@lib/catalog/searchCatalog";
import { pick } from "es-toolkit";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { BUILDERS, DEMO_PASSWORD } from "../demo/builders";
import { createEmulatorClients } from "../stand-ins/emulatorClients";
import { LOOPBACK } from "../stand-ins/ports";
import { getStack } from "./stack/layout";
import { Problem, runTool } from "./stack/lifetime";

/** Signs in as an ordinary demo member, so that every search is subject to the rules. */
async function connectAsMember(): Promise<void> {
  const firebase = createEmulatorClients({
    host: LOOPBACK,
    ports: getStack("dev").ports,
    persistence: inMemoryPersistence,
  });
  const email = BUILDERS.find((builder) => !builder.is_moderator)?.email ?? "";
  try {
    await signInWithEmailAndPassword(firebase.auth, email, DEMO_PASSWORD);
  } catch {
    throw new Problem(`Could not sign in as ${email}. Is \`npm run dev\` running?`);
  }
  // The search uses no other service.
  provideServices({ firebase } as Services);
}

async function* searchEachLine(): AsyncGenerator<string> {
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const { items } = await searchCatalog({ text });
    yield `${JSON.stringify(items.map((part) => pick(part, ["brand", "name", "part_number", "category"])))}\n`;
  }
}

runTool(async () => {
  await connectAsMember();
  await pipeline(searchEachLine, process.stdout, { end: false });
});
