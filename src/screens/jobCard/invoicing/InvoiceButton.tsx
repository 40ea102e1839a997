import { Keyboard, StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import type { SectionProps } from "../sectionProps";

export function InvoiceButton({
  onOpenSheet,
}: Pick<SectionProps, "onOpenSheet">) {
  function handlePress(): void {
    // Blurring saves a price that is still being typed.
    Keyboard.dismiss();
    onOpenSheet({ kind: "invoice" });
  }

  return (
    <Button
      icon="receipt"
      label="Invoice"
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1.5 },
});
