import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

/** The detail pane of a `SplitView` while its list has no selected item. */
export function NoSelectionPane(emptyStateProps: EmptyStateProps) {
  return (
    <Screen>
      <ScreenHeader isBesideList />
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
