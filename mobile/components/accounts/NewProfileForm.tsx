import { HANDLE_TAKEN, newProfileSchema } from "@domain/accounts/profile";
import { createProfile, isHandleRejection, useIsHandleAvailable } from "@lib/accounts/ownProfile";
import { signOut } from "@lib/accounts/session";
import { describeProblem } from "@lib/data/problems";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { PolicyLinks } from "../about/PolicyLinks";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { CheckboxField } from "../ui/form/CheckboxField";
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
  const { control, formState, setError, submit, saving, problem } = useForm(newProfileSchema, { handle: "" });
  const isHandleFree = useIsHandleAvailable(useWatch({ control, name: "handle" }));
  const hasHandleError = formState.errors.handle !== undefined;
  const availabilityTag = isHandleFree ? (
    <Tag hue="green" icon="check" label="Available" />
  ) : (
    <Tag hue="red" icon="close" label="Taken" />
  );
  const saveProfile = submit(async (input) => {
    try {
      await createProfile(input);
    } catch (error) {
      if (!isHandleRejection(error)) throw error;
      setError("handle", { message: describeProblem(error) }, { shouldFocus: true });
    }
  });
  // The checkbox is in the footer, so that it and its error are visible without scrolling.
  const footer = (
    <>
      <CheckboxField
        control={control}
        name="accepted_guidelines"
        label="I agree to the community guidelines"
      />
      <Button label="Open my garage" busy={saving} onPress={saveProfile} />
    </>
  );
  return (
    <FormScreen header={<Column style={{ height: 24 }} />} problem={problem} footer={footer}>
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
        hint={isHandleFree === false ? HANDLE_TAKEN : "Letters, digits and underscores"}
        suffix={isHandleFree !== undefined && !hasHandleError && availabilityTag}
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
      <PolicyLinks />
      <Row>
        <Button grow kind="link" size="small" label="Sign out" onPress={() => void signOut()} />
        <Button
          grow
          kind="link"
          size="small"
          label="Delete account"
          onPress={() => router.navigate("/delete-account")}
        />
      </Row>
    </FormScreen>
  );
}
