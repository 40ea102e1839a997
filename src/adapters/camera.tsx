import { CameraView, Camera as ExpoCamera } from "expo-camera";
import { openSettings } from "expo-linking";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraPreviewProps } from "../types/camera";

function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error("takePictureAsync returned no picture");
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  Preview: CameraPreview,
  async hasPermission() {
    return (await ExpoCamera.getCameraPermissionsAsync()).granted;
  },
  async requestPermission() {
    return (await ExpoCamera.requestCameraPermissionsAsync()).granted;
  },
  openSystemSettings: openSettings,
};
