import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { normaliseSearchText } from "../../domain/searchText";
import { spacing } from "../../theme/tokens";
import { DividedList } from "../Divider";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { SearchField } from "../SearchField";
import { Sheet } from "./Sheet";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface Option {
  value: string;
  label: string;
}

interface Props {
  title: string;
  options: readonly Option[];
  selectedValue: string;
  onSelect(value: string): void;
  onClose(): void;
}

export function OptionSheet({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: Props) {
  const [searchText, setSearchText] = useState("");
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const query = normaliseSearchText(searchText);
  // In a long list, the current choice would otherwise be out of sight.
  const orderedOptions = isSearchable
    ? [
        ...options.filter(({ value }) => value === selectedValue),
        ...options.filter(({ value }) => value !== selectedValue),
      ]
    : options;
  const matchingOptions = orderedOptions.filter(({ label }) =>
    normaliseSearchText(label).includes(query),
  );

  function selectOption(value: string): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isPadded={false}
      isFullHeight={isSearchable}
    >
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            accessibilityLabel="Search options"
            placeholder="Search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <DividedList>
        {matchingOptions.map(({ value, label }) => (
          <ListRow
            key={value}
            title={label}
            titleColor={value === selectedValue ? "link" : "text"}
            trailing={
              value === selectedValue && <Icon name="checkmark" color="link" />
            }
            onPress={() => selectOption(value)}
          />
        ))}
      </DividedList>
      {matchingOptions.length === 0 && (
        <EmptyState
          icon="search"
          title="No match"
          message="Check the spelling, or try fewer letters."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
