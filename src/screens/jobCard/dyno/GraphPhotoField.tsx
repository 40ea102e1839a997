import { useField } from "formik";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { FieldLayout } from "../../../components/form/FieldLayout";
import { IconButton } from "../../../components/IconButton";
import { usePaywall } from "../../../context/PaywallProvider";
import { useShop } from "../../../context/ShopProvider";
import { usePhoto } from "../../../hooks/usePhotos";
import { sizes, spacing } from "../../../theme/tokens";
import { CameraModal } from "../photos/CameraModal";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";

interface Props {
  /** The Formik field that holds the photo's id, or null. */
  name: string;
  jobId: string;
}

/** A dyno run's optional graph. The photo is one of the job's, and stays if unlinked. */
export function GraphPhotoField({ name, jobId }: Props) {
  const isPro = useShop().plan === "pro";
  const { requirePro } = usePaywall();
  const [{ value }, , { setValue }] = useField<string | null>(name);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const photo = usePhoto(jobId, value);

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function linkPhoto(photoId: string): void {
    void setValue(photoId);
    setIsCameraOpen(false);
  }

  return (
    <FieldLayout
      label="Graph"
      hint={isPro ? undefined : "Photos are part of Pro."}
    >
      <View style={styles.row}>
        {photo && (
          <View style={styles.thumbnail}>
            <PhotoThumbnail photo={photo} />
          </View>
        )}
        <Button
          variant="secondary"
          icon="camera"
          label={photo ? "Replace" : "Add graph photo"}
          onPress={() => requirePro("photos", openCamera)}
          style={styles.button}
        />
        {photo && (
          <IconButton
            icon="close-circle"
            accessibilityLabel="Remove graph photo"
            onPress={() => setValue(null)}
          />
        )}
      </View>
      {isCameraOpen && (
        <CameraModal
          jobId={jobId}
          onSinglePhoto={linkPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  thumbnail: { width: sizes.mainAction, height: sizes.mainAction },
  button: { flex: 1 },
});
