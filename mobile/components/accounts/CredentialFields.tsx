import { PASSWORD_LENGTH } from "@domain/accounts/credentials";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { TextField, type TextFieldProps } from "../ui/form/TextField";

type Props<Typed extends FieldValues, Value> = Omit<TextFieldProps<Typed, Value>, "label"> & {
  label?: string;
};

export function EmailField<Typed extends FieldValues, Value>(props: Props<Typed, Value>): ReactElement {
  return (
    <TextField
      label="Email"
      icon="email-outline"
      placeholder="you@example.com"
      tone={props.readOnly ? "text3" : "text"}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Typed extends FieldValues, Value>({
  isNew,
  ...props
}: Props<Typed, Value> & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  const reveal = (
    <Tap
      aria-label={shown ? "Hide password" : "Show password"}
      drawnSize={22}
      onPress={() => setShown(!shown)}
    >
      <Icon name={shown ? "eye-off-outline" : "eye-outline"} size={22} />
    </Tap>
  );
  return (
    <TextField
      label="Password"
      icon="lock-outline"
      hint={isNew ? `At least ${PASSWORD_LENGTH.min} characters` : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={reveal}
      {...props}
    />
  );
}
