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
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import type { JobDetails } from "../../services/jobService";
import { spacing } from "../../theme/tokens";
import type { Job } from "../../types/api";
import { JobCardBar } from "./JobCardBar";
import { JobCardHeader } from "./JobCardHeader";
import { ScrollToViewContext, useScrollToView } from "./ScrollIntoView";

// The scroll offset at which the bar covers half of the header's registration.
const COLLAPSE_OFFSET = 24;
const MAX_OVERSCROLL_HEIGHT = 1000;

interface Props {
  details: JobDetails;
  /** Current even while `details` is frozen. */
  status: Job["status"];
  /** Without it the card has no bar, and its header does not collapse. */
  onBack?(): void;
  onOpenMenu?(): void;
  /** Beside `children` in a wide layout, and after them otherwise. */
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
  const isWide = useIsWideLayout();
  const maxWidth = use(MaxContentWidthContext);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffsetRef = useRef(0);
  const scrollToView = useScrollToView(scrollViewRef, scrollOffsetRef);
  const { job, vehicle, customer } = details;
  const { id: jobId, odometer } = job;
  const headerProps = { jobId, vehicle, customer, status, odometer };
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
          <JobCardHeader {...headerProps} menuButton={menuButton} />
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
              <JobCardHeader {...headerProps} />
            </LinearGradient>
          </View>
        )}
        <View
          style={[styles.columns, isWide && styles.wideColumns, { maxWidth }]}
        >
          <View style={[styles.column, isWide && styles.mainColumn]}>
            {children}
          </View>
          <View style={[styles.column, isWide && styles.sideColumn]}>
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
