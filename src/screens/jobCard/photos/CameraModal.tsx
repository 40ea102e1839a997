import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { useAdapters } from "../../../context/AdaptersContext";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { isJobLocked } from "../../../domain/permissions";
import { useCameraPermission } from "../../../hooks/useCameraPermission";
import { useJobDetails } from "../../../hooks/useJobs";
import { usePhoto } from "../../../hooks/usePhotos";
import { radii, sizes, spacing } from "../../../theme/tokens";
import type { CameraHandle } from "../../../types/camera";
import { formatCount } from "../../../utils/formatText";
import { CameraControls } from "./CameraControls";
import { CameraUnavailable, type UnavailableReason } from "./CameraUnavailable";
import { FullScreenModal } from "./FullScreenModal";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { usePhotoCapture } from "./usePhotoCapture";

interface Props {
  jobId: string;
  /** Limits the user to one photo, and receives its id. */
  onSinglePhoto?(photoId: string): void;
  onClose(): void;
}

/** Each capture is saved to the job at once, with no confirmation step. */
export function CameraModal({ jobId, onSinglePhoto, onClose }: Props) {
  const styles = useStyles();
  const { camera } = useAdapters();
  const job = useJobDetails(jobId).data?.job;
  const isGranted = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "failed">(
    "starting",
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = usePhotoCapture(jobId, cameraRef, onSinglePhoto);
  const addedCount = capture.addedPhotoIds.length;
  const lastPhoto = usePhoto(jobId, capture.addedPhotoIds.at(-1) ?? null);
  const unavailableReason = getUnavailableReason();

  function getUnavailableReason(): UnavailableReason | null {
    if (job && isJobLocked(job)) return "jobLocked";
    if (isGranted === false) return "permissionDenied";
    return status === "failed" ? "startFailed" : null;
  }

  return (
    <FullScreenModal
      title={
        addedCount ? `${formatCount(addedCount, "photo")} added` : "Camera"
      }
      onClose={onClose}
    >
      <View style={styles.viewfinder}>
        {unavailableReason && (
          <CameraUnavailable
            reason={unavailableReason}
            onRetry={() => setStatus("starting")}
          />
        )}
        {isGranted && !unavailableReason && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setStatus("ready")}
            onError={() => setStatus("failed")}
          />
        )}
        {addedCount > 0 && (
          <View style={styles.summary}>
            <View style={styles.lastPhoto}>
              {lastPhoto && <PhotoThumbnail photo={lastPhoto} />}
            </View>
            <Button
              icon="checkmark"
              label="Done"
              onPress={onClose}
              style={styles.doneButton}
            />
          </View>
        )}
      </View>
      <CameraControls
        isCameraReady={status === "ready" && !unavailableReason}
        isCapturing={capture.isCapturing}
        isLibraryEnabled={unavailableReason !== "jobLocked"}
        isTorchOn={isTorchOn}
        onOpenLibrary={capture.openLibrary}
        onCapture={capture.capturePhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </FullScreenModal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    viewfinder: { flex: 1, overflow: "hidden", borderRadius: radii.sheet },
    summary: {
      position: "absolute",
      left: spacing.lg,
      right: spacing.lg,
      bottom: spacing.lg,
      flexDirection: "row",
      justifyContent: "space-between",
    },
    lastPhoto: {
      width: sizes.mainAction,
      height: sizes.mainAction,
      borderWidth: 2,
      borderRadius: radii.button,
      borderColor: colors.white,
    },
    doneButton: { paddingHorizontal: spacing.xl },
  }),
);
