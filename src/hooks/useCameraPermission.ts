import { useEffect, useState } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { logUnexpectedError } from "../services/logUnexpectedError";

/** Requests access on mount. Returns whether it is granted, or null until that is known. */
export function useCameraPermission(): boolean | null {
  const { camera, device } = useAdapters();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, logUnexpectedError);
    // Closing Android's prompt is itself a foreground event, so this must not prompt.
    return device.onForeground(() => {
      camera.hasPermission().then(setIsGranted, logUnexpectedError);
    });
  }, [camera, device]);

  return isGranted;
}
