import { StyleSheet } from "react-native";

import { Button, type ButtonProps } from "./Button";

/** A button that shares the width of a screen's or sheet's footer with its siblings. */
export function FooterButton(buttonProps: ButtonProps) {
  return <Button {...buttonProps} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
