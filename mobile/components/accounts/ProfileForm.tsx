import { useMe } from "@context/session";
import { MAX_BIO } from "@domain/accounts/profile";
import { profileFormSchema } from "@domain/accounts/profileForm";
import { photoDirectories } from "@domain/media/photos";
import { updateOwnProfile } from "@lib/accounts/profiles";
import { usePhotoDraft } from "@lib/media/usePhotoDraft";
import { toastDone } from "@utils/toast";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/form/FormScreen";
import { TextField } from "../ui/form/TextField";
import { useEditFilter } from "../ui/form/useEditFilter";
import { useExit } from "../ui/form/useExit";
import { useForm } from "../ui/form/useForm";
import { AvatarField } from "./AvatarField";

export function ProfileForm(): ReactElement {
  const me = useMe();
  const form = useForm(profileFormSchema, { bio: me.bio ?? "" });
  const avatar = usePhotoDraft(photoDirectories.avatar(me.id), compact([me.avatar_url]), 1);
  const pickEdits = useEditFilter(me);
  const exit = useExit(form.changed || avatar.changed);

  const saveProfile = form.submit(async ({ bio }) => {
    const [avatar_url = null] = await avatar.finish();
    await updateOwnProfile(me, pickEdits({ bio, avatar_url }));
    toastDone("Profile saved");
    exit.leave();
  });

  return (
    <FormScreen
      title="Edit profile"
      subtitle={`@${me.handle}`}
      exit={exit}
      problem={form.problem}
      isSaving={form.saving}
      footer={<Button label="Save" busy={form.saving} onPress={saveProfile} />}
    >
      <AvatarField handle={me.handle} draft={avatar} />
      <TextField
        control={form.control}
        name="bio"
        label="Bio"
        optional
        multiline
        countTo={MAX_BIO}
        placeholder="One turbo, one big block, never enough sockets."
        hint="Your photo and bio show even while your garage is private."
      />
    </FormScreen>
  );
}
