import { RADIUS } from "@constants/layout";
import { themedStyles, useScheme } from "@context/theme";
import { CODE_LENGTH, extractCode } from "@domain/accounts/emailCode";
import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface Props {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One cell per digit under a single invisible input, so that autofill, paste and screen readers see one field. */
export function CodeInput({ label, value, isInvalid, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  return (
    <View>
      <Row aria-hidden>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[styles.cell, index === activeIndex && styles.active, isInvalid && styles.invalid]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={useScheme()}
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    padding: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  active: { padding: 0, borderWidth: 2, borderColor: colors.blue },
  invalid: { borderColor: colors.red },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { position: "absolute", width: "100%", height: "100%", opacity: 0.02, color: colors.card },
}));
