import { Image } from "expo-image";
import { useImperativeHandle } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraPreviewProps } from "../../src/types/camera";
import { getTestOverrides } from "../testOverrides";

const SPOKE_ANGLES = [0, 72, 144, 216, 288];

/** Draws a wheel, as an SVG data URI. */
function drawScene(isTorchOn: boolean): string {
  const spokes = SPOKE_ANGLES.map(
    (angle) => `<g transform="rotate(${angle})">
      <path d="M-62 -60 L-36 -345 H36 L62 -60 L0 0 Z" fill="#C9D0D8"/>
      <circle cy="-72" r="14" fill="#4B535D"/></g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="-600 -800 1200 1600">
    <rect x="-600" y="-800" width="1200" height="1600" fill="#2B5C8A"/>
    <circle r="590" fill="#0C0F13"/>
    <rect x="-600" y="330" width="1200" height="470" fill="#6B7077"/>
    <circle r="500" fill="#22262B"/>
    <circle r="435" fill="none" stroke="#2F343A" stroke-width="14"/>
    <circle r="350" fill="#101317" stroke="#C9D0D8" stroke-width="30"/>
    <circle r="245" fill="#69717B"/>
    <path d="M150 -160 A220 220 0 0 1 212 58" fill="none" stroke="#C62828" stroke-width="90" stroke-linecap="round"/>
    ${spokes.join("")}
    <circle r="38" fill="#22262B"/>
    <rect x="-600" y="-800" width="1200" height="1600" opacity="${isTorchOn ? 0 : 0.25}"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function FakeCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps) {
  const uri = drawScene(isTorchOn);
  useImperativeHandle(ref, () => ({ takePicture: async () => uri }));
  return (
    <Image
      accessibilityLabel="Camera preview"
      source={{ uri }}
      onLoad={getTestOverrides().isCameraFailing ? onError : onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  return !getTestOverrides().isCameraDenied;
}

/** Shows and captures a drawn scene, because a desktop may have no camera. */
export const fakeCamera: Camera = {
  Preview: FakeCameraPreview,
  hasPermission,
  requestPermission: hasPermission,
  openSystemSettings: async () => {},
};
