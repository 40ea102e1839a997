import { useMutation } from "@tanstack/react-query";
import { useField } from "formik";
import { ActivityIndicator } from "react-native";

import { Card } from "../../../components/Card";
import { ErrorBanner } from "../../../components/ErrorBanner";
import { useIsFormReadOnly } from "../../../components/form/ReadOnlyFormContext";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { TextButton } from "../../../components/TextButton";
import { useBrandTheme } from "../../../context/BrandThemeProvider";
import { useImagePicker } from "../../../hooks/useImagePicker";
import { useLogoActions } from "../../../hooks/useMedia";
import { getErrorMessage } from "../../../utils/errorMessages";

export const LOGO_UPLOAD_KEY = ["logoUpload"];

export function LogoField() {
  const { colors } = useBrandTheme();
  const [{ value: logoKey }, , { setValue }] = useField<string | null>(
    "logoKey",
  );
  const isReadOnly = useIsFormReadOnly();
  const pickImages = useImagePicker();
  const { uploadLogo } = useLogoActions();
  const upload = useMutation({
    mutationKey: LOGO_UPLOAD_KEY,
    async mutationFn() {
      const [image] = await pickImages(1);
      return image ? uploadLogo(image) : null;
    },
    onSuccess: (uploadedKey) => uploadedKey && setValue(uploadedKey),
  });
  const buttons = (
    <>
      <TextButton
        label={logoKey ? "Change" : "Choose"}
        accessibilityLabel={logoKey ? "Change logo" : "Choose logo"}
        disabled={isReadOnly}
        onPress={() => upload.mutate()}
      />
      {logoKey && (
        <IconButton
          icon="trash-outline"
          size={20}
          color="danger"
          accessibilityLabel="Remove logo"
          disabled={isReadOnly}
          onPress={() => setValue(null)}
        />
      )}
    </>
  );
  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="image" />}
          title="Logo"
          subtitle={logoKey ? null : "From your photos"}
          control={
            upload.isPending ? (
              <ActivityIndicator
                accessibilityLabel="Uploading logo"
                color={colors.link}
              />
            ) : (
              buttons
            )
          }
        />
      </Card>
      {upload.isError && (
        <ErrorBanner
          title="Your logo wasn’t uploaded"
          message={getErrorMessage(upload.error)}
        />
      )}
    </>
  );
}
