import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { spacing } from "../theme/tokens";

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** Puts a divider between each pair of rows. */
export function DividedList({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider isInset />}
        {row}
      </Fragment>
    ));
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
    inset: { marginHorizontal: spacing.lg },
  }),
);
