import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface Props {
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the whole app, including its open modals, as system UI does. */
export function SystemOverlay({ onRequestClose, children }: Props) {
  // iOS does not present a Modal while a sibling Modal is open.
  if (Platform.OS === "ios")
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
