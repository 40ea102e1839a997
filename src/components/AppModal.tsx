import type { ReactNode } from "react";
import { Modal, type ModalProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useModalRegistration } from "../context/ModalStackProvider";
import { ToastOutlet } from "./ToastOutlet";

// The default is portrait only. iOS intersects this list with the app's own.
const SUPPORTED_ORIENTATIONS: ModalProps["supportedOrientations"] = [
  "portrait",
  "portrait-upside-down",
  "landscape",
];

interface Props {
  title: string;
  animationType?: ModalProps["animationType"];
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** An edge-to-edge modal that shows toasts above its content. */
export function AppModal({
  title,
  animationType,
  onRequestClose,
  children,
}: Props) {
  const modalId = useModalRegistration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
        {children}
        <ToastOutlet modalId={modalId} />
      </GestureHandlerRootView>
    </Modal>
  );
}
