import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { ErrorBanner } from "../../../components/ErrorBanner";
import { TextButton } from "../../../components/TextButton";
import { useFormatters } from "../../../context/ShopProvider";
import { useMember } from "../../../hooks/useMembers";
import { usePhotoActions, usePhotoUri } from "../../../hooks/usePhotos";
import type { Photo } from "../../../types/api";
import { getErrorMessage } from "../../../utils/errorMessages";
import { abbreviateName, joinDetails } from "../../../utils/formatText";

const UPLOAD_STATE_LABELS: Record<Photo["uploadState"], string> = {
  pending: "Waiting to upload",
  uploaded: "Uploaded",
  failed: "Upload failed",
};

function FailedUploadBanner({ photo }: { photo: Photo }) {
  const { data: localUri } = usePhotoUri(photo, "full");
  const { retryPhotoUpload } = usePhotoActions();
  const retry = useMutation({ mutationFn: () => retryPhotoUpload(photo.id) });
  if (!localUri) return null;
  return (
    <ErrorBanner
      title="This photo is only on this device"
      message={retry.error ? getErrorMessage(retry.error) : undefined}
    >
      <TextButton
        color="danger"
        label={retry.isPending ? "Uploading…" : "Try again"}
        disabled={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </ErrorBanner>
  );
}

export function PhotoCaption({ photo }: { photo: Photo }) {
  const { formatDayAndTime } = useFormatters();
  const author = useMember(photo.createdBy);
  return (
    <>
      {photo.uploadState === "failed" && (
        <FailedUploadBanner key={photo.id} photo={photo} />
      )}
      <AppText variant="detail" color="white" style={styles.caption}>
        {joinDetails(
          author && abbreviateName(author.name),
          formatDayAndTime(photo.takenAt),
          UPLOAD_STATE_LABELS[photo.uploadState],
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: "center" },
});
