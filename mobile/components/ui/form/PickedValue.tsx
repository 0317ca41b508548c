import type { IconName } from "@constants/icons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../Icon";
import { InputFrame } from "../InputBox";
import { Text } from "../Text";

interface Props {
  icon?: IconName;
  text: string | null | undefined;
  placeholder: string;
  invalid?: boolean;
  chevron?: boolean;
}

/** The face of a field whose value is picked, not typed. */
export function PickedValue({ icon, text, placeholder, invalid, chevron }: Props): ReactElement {
  return (
    <InputFrame icon={icon} invalid={invalid}>
      <Text
        variant={text ? "strong" : "body"}
        tone={text ? "text" : "text3"}
        numberOfLines={1}
        style={styles.text}
      >
        {text || placeholder}
      </Text>
      {chevron && <Icon name="chevron-down" />}
    </InputFrame>
  );
}

// The fixed line height gives the value and the placeholder the height of a text field.
const styles = StyleSheet.create({ text: { flex: 1, lineHeight: 20, paddingVertical: 12 } });
