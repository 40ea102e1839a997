import type { ComponentType, Ref } from "react";

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
