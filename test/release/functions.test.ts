import { requestEmailCodeCall, signInWithEmailCodeCall } from "@domain/accounts/credentialCalls";
import { searchPlacesCall } from "@domain/events/calls";
import { photoDirectories } from "@domain/media/photos";
import { signInWithCustomToken } from "firebase/auth";
import { expect, onTestFinished, test } from "vitest";
import { getFunctionUrl } from "../../dev/tools/stack/emulators";
import { clientOf, signedOutClient } from "../support/clients";
import { createEmailAddress } from "../support/mail";
import { makeMember } from "../support/members";
import { createPhotoClient } from "../support/photoClient";
import { createImage } from "../support/photos";
import { startSmtpServer } from "../support/smtpServer";
import { stack } from "../support/stack";

test("a code delivered over SMTP signs in", async () => {
  const smtpServer = await startSmtpServer({}, Number(process.env.SMTP_PORT));
  onTestFinished(smtpServer.close);
  const client = signedOutClient();
  const email = createEmailAddress();

  await client.call(requestEmailCodeCall, { email });
  const [, code] = /^Subject: (\d+)/m.exec(smtpServer.messages[0].source) ?? [];
  const { token } = await client.call(signInWithEmailCodeCall, { email, code, allow_sign_up: true });
  const { user } = await signInWithCustomToken(client.auth, token);

  expect(user).toMatchObject({ email, emailVerified: true });
});

test("a photo is uploaded, downloaded and removed", async () => {
  const member = await makeMember();
  const photos = createPhotoClient(getFunctionUrl(stack, "photos"), await clientOf(member));

  const url = await photos.upload(
    photoDirectories.avatar(member.id),
    await createImage(3000, 1500).jpeg().toBuffer(),
  );
  expect(await photos.getMetadata(url, "full")).toMatchObject({ format: "webp", width: 2048 });

  await photos.remove(url);
  expect(await photos.getStatus(url)).toBe(404);
});

test("the gazetteer that is copied beside the bundle loads", async () => {
  const client = await clientOf(await makeMember());
  const { places } = await client.call(searchPlacesCall, { query: "Portland" });
  expect(places[0]).toMatchObject({ name: "Portland" });
});
