import { useField } from "formik";
import { StyleSheet, View } from "react-native";

import { FilterPill } from "../../../components/FilterPill";
import { FieldLayout } from "../../../components/form/FieldLayout";
import { useIsFormReadOnly } from "../../../components/form/ReadOnlyFormContext";
import { SelectField } from "../../../components/form/SelectField";
import type { Option } from "../../../components/sheet/OptionSheet";
import { spacing } from "../../../theme/tokens";

interface Props {
  /** The Formik field that it edits. */
  name: string;
  label: string;
  units: readonly Option[];
}

export function UnitField({ name, label, units }: Props) {
  const [{ value }, , { setValue }] = useField<string>(name);
  const isReadOnly = useIsFormReadOnly();
  // A disabled pill has too little contrast to read. SelectField shows the value as text.
  if (isReadOnly)
    return <SelectField name={name} label={label} options={units} />;
  return (
    <FieldLayout label={label}>
      <View role="radiogroup" accessibilityLabel={label} style={styles.units}>
        {units.map((unit) => (
          <FilterPill
            key={unit.value}
            role="radio"
            label={unit.label}
            isSelected={unit.value === value}
            onPress={() => setValue(unit.value)}
          />
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
