import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react";

import type { Camera, CameraPreviewProps } from "../../src/types/camera";

function FakeCameraPreview({ ref, onReady, ...props }: CameraPreviewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePicture: async () => "file:///camera.jpg",
  }));
  return createElement("CameraPreview", { ...props, testID: "cameraPreview" });
}

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  readonly Preview = FakeCameraPreview;
  readonly openSystemSettings = jest.fn(async () => {});

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }
}
