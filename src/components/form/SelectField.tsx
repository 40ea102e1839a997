import { useField } from "formik";
import { useState } from "react";
import { Keyboard } from "react-native";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { type Option, OptionSheet } from "../sheet/OptionSheet";
import { Touchable } from "../Touchable";
import { AppTextInput } from "./AppTextInput";
import { FieldLayout } from "./FieldLayout";
import { useIsFormReadOnly } from "./ReadOnlyFormContext";
import { useInputStyles } from "./useInputStyles";

interface Props {
  /** The Formik field that it edits. */
  name: string;
  label: string;
  options: readonly Option[];
  /** Replaces the default, which sets only this field. */
  onSelect?(value: string): void;
}

export function SelectField({ name, label, options, onSelect }: Props) {
  const styles = useInputStyles();
  const [{ value }, meta, { setValue }] = useField<string>(name);
  const isReadOnly = useIsFormReadOnly();
  const [isOpen, setIsOpen] = useState(false);
  const error = meta.touched ? meta.error : undefined;
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  if (isReadOnly)
    return (
      <FieldLayout label={label}>
        <AppTextInput
          readOnly
          accessibilityLabel={label}
          value={selectedLabel}
        />
      </FieldLayout>
    );
  return (
    <FieldLayout label={label} error={error}>
      <Touchable
        accessibilityLabel={`${label}: ${selectedLabel ?? "not chosen"}`}
        onPress={openOptions}
        style={[styles.box, styles.row, error !== undefined && styles.invalid]}
      >
        <AppText
          color={selectedLabel ? "text" : "muted"}
          numberOfLines={1}
          style={styles.rowText}
        >
          {selectedLabel ?? "Choose"}
        </AppText>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onSelect ?? setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  );
}
