import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, use, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { IconButton } from "../../components/IconButton";
import { MaxContentWidthContext, ScreenContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import {
  createStylesHook,
  useBrandTheme,
} from "../../context/BrandThemeProvider";
import type { UnversionedJobDetails } from "../../services/jobService";
import { spacing } from "../../theme/tokens";
import type { JobStatus } from "../../types/api";
import { JobCardBar } from "./JobCardBar";
import { JobCardHeader } from "./JobCardHeader";
import { ScrollToViewContext, useScrollToView } from "./ScrollIntoView";
import { useHasSideColumn } from "./useHasSideColumn";

// The scroll offset at which the bar covers half of the header's registration.
const COLLAPSE_OFFSET = 24;
const MAX_OVERSCROLL_HEIGHT = 1000;

interface Props {
  details: UnversionedJobDetails;
  /** Current even while `details` is frozen. */
  status: JobStatus;
  /** Without it the card has no bar, and its header does not collapse. */
  onBack?(): void;
  onOpenMenu?(): void;
  /** Beside `children` if there is room, and after them otherwise. */
  sideColumn: ReactNode;
  children: ReactNode;
}

/** The card's header and its scrolling columns. */
export function JobCardLayout({
  details,
  status,
  onBack,
  onOpenMenu,
  sideColumn,
  children,
}: Props) {
  const styles = useStyles();
  const { colors } = useBrandTheme();
  const hasSideColumn = useHasSideColumn();
  const maxWidth = use(MaxContentWidthContext);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);
  const scrollToView = useScrollToView(scrollViewRef, scrollOffsetRef);
  const menuButton = onOpenMenu && (
    <IconButton
      icon="ellipsis-horizontal"
      color="onBrand"
      accessibilityLabel="Job options"
      onPress={onOpenMenu}
    />
  );

  return (
    <ScrollToViewContext value={scrollToView}>
      {onBack ? (
        <JobCardBar
          details={details}
          isCollapsed={isCollapsed}
          menuButton={menuButton}
          onBack={onBack}
        />
      ) : (
        <ScreenHeader isBesideList>
          <JobCardHeader
            details={details}
            status={status}
            menuButton={menuButton}
          />
        </ScreenHeader>
      )}
      <ScreenContent
        ref={scrollViewRef}
        contentContainerStyle={styles.fullWidthContent}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrollOffsetRef.current = contentOffset.y;
          setIsCollapsed(contentOffset.y > COLLAPSE_OFFSET);
        }}
      >
        {onBack && (
          <View>
            <View style={styles.overscrollFill} />
            <LinearGradient
              colors={[colors.brand, colors.brandGradientEnd]}
              style={styles.scrollingHeader}
            >
              <JobCardHeader details={details} status={status} />
            </LinearGradient>
          </View>
        )}
        <View
          style={[
            styles.columns,
            hasSideColumn && styles.wideColumns,
            { maxWidth },
          ]}
        >
          <View style={[styles.column, hasSideColumn && styles.mainColumn]}>
            {children}
          </View>
          <View style={[styles.column, hasSideColumn && styles.sideColumn]}>
            {sideColumn}
          </View>
        </View>
      </ScreenContent>
    </ScrollToViewContext>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    fullWidthContent: {
      maxWidth: "100%",
      paddingHorizontal: 0,
      paddingTop: 0,
      gap: 0,
    },
    // Keeps the bar and the header joined while iOS scrolls past the top.
    overscrollFill: {
      position: "absolute",
      top: -MAX_OVERSCROLL_HEIGHT,
      width: "100%",
      height: MAX_OVERSCROLL_HEIGHT,
      backgroundColor: colors.brand,
    },
    scrollingHeader: {
      padding: spacing.lg,
      paddingTop: spacing.xs,
      gap: spacing.sm,
    },
    columns: {
      width: "100%",
      alignSelf: "center",
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.lg,
      gap: spacing.md,
    },
    wideColumns: { flexDirection: "row", gap: spacing.lg },
    column: { gap: spacing.md },
    mainColumn: { flex: 3 },
    sideColumn: { flex: 2 },
  }),
);
