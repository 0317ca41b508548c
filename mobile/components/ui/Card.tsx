import { CARD_PADDING, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ComponentProps, ReactElement } from "react";
import { Column } from "./Layout";

interface Props extends ComponentProps<typeof Column> {
  /** Without padding, for photos and rows that reach the edges. */
  flush?: boolean;
  /** For what is only planned. */
  dashed?: boolean;
}

export function Card({ flush, dashed, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.card, !flush && styles.padded, dashed && styles.dashed, style]} {...props} />;
}

/** One row of a card whose rows are separate items of a recycling list. */
export function CardSlice({
  first,
  last,
  style,
  ...props
}: Props & { first: boolean; last: boolean }): ReactElement {
  const styles = useStyles();
  return <Card flush style={[!first && styles.continued, !last && styles.continuing, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <Column style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  padded: { padding: CARD_PADDING },
  dashed: { backgroundColor: colors.canvas, borderColor: colors.edge, borderStyle: "dashed" },
  continued: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  // The divider is the next row's top border. FlashList can overlap rows by a point, which hides a bottom border.
  continuing: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.line },
}));
