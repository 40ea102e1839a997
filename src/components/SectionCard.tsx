import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { DividedList, Divider } from "./Divider";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { TextButton } from "./TextButton";

interface Props {
  icon: IconName;
  title: string;
  /** A count or total beside the title. */
  summary?: string;
  addAction?: { accessibilityLabel: string; onPress(): void };
  /** Drops the card, and aligns the content with that of the surrounding sheet. */
  isInSheet?: boolean;
  /** The section's rows. */
  children: ReactNode;
}

export function SectionCard({
  icon,
  title,
  summary,
  addAction,
  isInSheet,
  children,
}: Props) {
  return (
    <Card style={isInSheet && styles.inSheet}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="muted">
            {summary}
          </AppText>
        </View>
        {addAction && <TextButton icon="add" label="Add" {...addAction} />}
      </View>
      <Divider isInset />
      <DividedList>{children}</DividedList>
    </Card>
  );
}

/** The row of a section that has nothing to list. */
export function SectionMessage({ children }: { children: string }) {
  return (
    <AppText variant="detail" color="muted" style={styles.content}>
      {children}
    </AppText>
  );
}

/** Pads content that is not a row, such as form fields. */
export function SectionContent({ children }: { children: ReactNode }) {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  inSheet: { marginHorizontal: -spacing.lg, boxShadow: "none" },
  header: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  content: { padding: spacing.lg, gap: spacing.md },
});
