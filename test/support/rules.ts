import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import { doc, setDoc, setLogLevel, Timestamp, type Firestore } from "firebase/firestore";
import { afterAll, beforeAll } from "vitest";
import { LOOPBACK, PROJECT_ID } from "../../dev/stand-ins/ports";
import { ROOT } from "../../dev/tools/stack/layout";
import { stack } from "./stack";

export { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    // Neither a function nor another worker writes to this project, so no write overlaps a test's reads.
    projectId: `${PROJECT_ID}-rules-${process.env.VITEST_POOL_ID}`,
    firestore: {
      host: LOOPBACK,
      port: stack.ports.firestore,
      rules: readFileSync(join(ROOT, "firestore.rules"), "utf8"),
    },
  });
});

afterAll(() => environment.cleanup());

/** The library declares the older API's type, which the modular functions accept. */
const databaseOf = (context: RulesTestContext) => context.firestore() as unknown as Firestore;

/** Writes documents by path, as the server would: past the rules. */
export function seed(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const db = databaseOf(context);
    await Promise.all(Object.entries(documents).map(([path, fields]) => setDoc(doc(db, path), fields)));
  });
}

export type Actor = Profile & { db: Firestore };

/** A new profile, and the database as its owner sees it. A moderator gets the claim unless `claims` says otherwise. */
export async function makeActor(overrides: Partial<Profile> = {}, claims: object = {}): Promise<Actor> {
  const id = overrides.id ?? randomUUID();
  const handle = overrides.handle ?? `u${id.slice(0, 8)}`;
  const profile: Profile = {
    id,
    handle,
    handle_key: handle.toLowerCase(),
    avatar_url: null,
    bio: null,
    garage_public: true,
    is_moderator: false,
    suspended: false,
    created_at: Date.now(),
    ...overrides,
  };
  await seed({ [paths.profile(id)]: { ...profile, created_at: Timestamp.fromMillis(profile.created_at) } });
  const token = {
    auth_time: Timestamp.now().seconds,
    ...(profile.is_moderator && { moderator: true }),
    ...claims,
  };
  return { ...profile, db: databaseOf(environment.authenticatedContext(id, token)) };
}

/** One of each role, all new. */
export async function makeRoles(ownerProfile: Partial<Profile> = {}) {
  const [owner, stranger, moderator] = await Promise.all([
    makeActor(ownerProfile),
    makeActor(),
    makeActor({ is_moderator: true }),
  ]);
  return { owner, stranger, moderator, signedOut: { db: databaseOf(environment.unauthenticatedContext()) } };
}
