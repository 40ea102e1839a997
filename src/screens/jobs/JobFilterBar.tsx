import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { SearchField } from "../../components/SearchField";
import { Touchable } from "../../components/Touchable";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useCurrentMember } from "../../context/ShopProvider";
import { useAssignableMembers } from "../../hooks/useMembers";
import type { JobFilter } from "../../services/jobListService";
import { radii, spacing } from "../../theme/tokens";

export function JobFilterBar({
  filter,
  onChange,
}: {
  filter: JobFilter;
  onChange(filter: JobFilter): void;
}) {
  const styles = useStyles();
  const member = useCurrentMember();
  const hasColleagues = useAssignableMembers().length > 1;
  const isFilteredByMember = filter.assignedMemberId !== null;
  const toggleColor = isFilteredByMember ? "link" : "onBrand";
  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          accessibilityLabel="Search jobs"
          placeholder="Plate or customer"
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
        />
      </View>
      {hasColleagues && (
        <Touchable
          role="switch"
          aria-checked={isFilteredByMember}
          onPress={() =>
            onChange({
              ...filter,
              assignedMemberId: isFilteredByMember ? null : member.id,
            })
          }
          style={[styles.toggle, isFilteredByMember && styles.checkedToggle]}
        >
          <Icon
            name={isFilteredByMember ? "person" : "person-outline"}
            size={16}
            color={toggleColor}
          />
          <AppText variant="detailStrong" color={toggleColor}>
            Mine
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: { flexDirection: "row", gap: spacing.sm },
    search: { flex: 1 },
    toggle: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.brandOverlay,
    },
    checkedToggle: {
      backgroundColor: colors.tint,
      boxShadow: `inset 0 0 0 1px ${colors.link}`,
    },
  }),
);
