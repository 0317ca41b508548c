import { paths } from "@domain/store/paths";
import { createProfile } from "@functions/accounts/createProfile";
import { docAt } from "@functions/shared/firestore";
import { getAuth } from "firebase-admin/auth";
import { Timestamp } from "firebase-admin/firestore";
import type { Demo } from "./Demo";
import { BUILDERS, DEMO_PASSWORD, type Builder } from "./builders";
import { VEHICLES } from "./vehicles";

async function seedBuilder(demo: Demo, builder: Builder): Promise<void> {
  const { id, email, bio, is_moderator, hasAvatar } = builder;
  await getAuth().createUser({ uid: id, email, emailVerified: true, password: DEMO_PASSWORD });
  if (is_moderator) await getAuth().setCustomUserClaims(id, { moderator: true });
  await createProfile({ id }, builder);

  const firstVehicle = VEHICLES.find(({ owner_id }) => owner_id === id);
  await docAt(paths.profile(id)).update({
    bio,
    is_moderator,
    avatar_url: hasAvatar && firstVehicle ? await demo.photos.storeAvatar(firstVehicle) : null,
    created_at: Timestamp.fromMillis(demo.daysAgo(firstVehicle?.addedDaysAgo ?? 0)),
  });
}

export async function seedBuilders(demo: Demo): Promise<void> {
  await Promise.all(BUILDERS.map((builder) => seedBuilder(demo, builder)));
}
