import type { Tone } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { FONTS } from "@constants/typography";
import { themedStyles, useColors, useScheme } from "@context/theme";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { getSelectionColors } from "./getSelectionColors";
import { useWellColor } from "./surface";

interface FrameProps {
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outlined well that every field sits in. */
export function InputFrame({ icon, focused, invalid, children }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      style={[
        styles.frame,
        { backgroundColor: useWellColor() },
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} />}
      {children}
    </Row>
  );
}

export interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  /** A unit before the text, such as "$". */
  prefix?: string;
  /** A unit or a control after the text. */
  suffix?: ReactNode;
  tone?: Tone;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function InputBox({
  icon,
  prefix,
  suffix,
  tone = "text",
  invalid,
  onFocus,
  onBlur,
  style,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const fontFamily = input.value && !input.multiline ? FONTS.semibold : FONTS.regular;
  return (
    <InputFrame icon={icon} focused={focused} invalid={invalid}>
      {prefix !== undefined && (
        <Text variant="strong" tone="text3" style={styles.unit}>
          {prefix}
        </Text>
      )}
      <TextInput
        placeholderTextColor={colors.text3}
        {...getSelectionColors(colors.blue)}
        keyboardAppearance={useScheme()}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: colors[tone], fontFamily },
          style,
        ]}
        {...input}
      />
      {typeof suffix === "string" ? (
        <Text variant="strong" tone="text3" style={styles.unit}>
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </InputFrame>
  );
}

interface SearchProps extends Omit<InputBoxProps, "onChangeText"> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: SearchProps): ReactElement {
  const clear = props.value !== "" && (
    <Tap aria-label="Clear search" drawnSize={20} onPress={() => props.onChangeText("")}>
      <Icon name="close-circle" />
    </Tap>
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      icon="magnify"
      suffix={clear}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={120}
      style={useStyles().search}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  // Padding and border always add up the same, so that focus moves nothing.
  frame: {
    paddingHorizontal: 13,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.line,
  },
  focused: { paddingHorizontal: 12, paddingVertical: 0, borderWidth: 2, borderColor: colors.blue },
  invalid: { borderColor: colors.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 84, paddingTop: 11, paddingBottom: 11, lineHeight: 21, textAlignVertical: "top" },
  search: { minHeight: 40 },
  unit: { flexShrink: 0 },
}));
