import { HANDLE_TAKEN, newProfileSchema } from "@domain/accounts/profile";
import { createProfile, useHandleIsFree } from "@lib/accounts/ownProfile";
import { signOut } from "@lib/accounts/session";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { FormScreen } from "../ui/form/FormScreen";
import { TextField } from "../ui/form/TextField";
import { TilesField } from "../ui/form/TilesField";
import { useForm } from "../ui/form/useForm";
import { FormIntro } from "./FormIntro";

const VISIBILITIES = [
  { value: true, icon: "earth", label: "Public", detail: "Anyone can find and follow your builds" },
  { value: false, icon: "lock-outline", label: "Private", detail: "Only you can see your builds" },
] as const;

export function NewProfileForm(): ReactElement {
  const { control, submit, saving, problem } = useForm(newProfileSchema, { handle: "" });
  const free = useHandleIsFree(useWatch({ control, name: "handle" }));
  const verdict = free ? (
    <Tag hue="green" icon="check" label="Available" />
  ) : (
    <Tag hue="red" icon="close" label="Taken" />
  );
  return (
    <FormScreen
      header={<Column style={{ height: 24 }} />}
      problem={problem}
      footer={<Button label="Open my garage" busy={saving} onPress={submit(createProfile)} />}
    >
      <FormIntro
        title="Pick your handle"
        message="It goes on your builds and comments, and it's yours for good."
      />
      <TextField
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        placeholder="boosted_ben"
        hint={free === false ? HANDLE_TAKEN : "Letters, digits and underscores"}
        suffix={free !== undefined && verdict}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TilesField
        control={control}
        name="garage_public"
        label="Your garage"
        hint="You can change this any time"
        options={VISIBILITIES}
      />
      <Button kind="link" size="small" label="Sign out" onPress={() => void signOut()} />
    </FormScreen>
  );
}
