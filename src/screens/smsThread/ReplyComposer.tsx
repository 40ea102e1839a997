import { StyleSheet, useWindowDimensions, View } from "react-native";
import { object } from "yup";

import { AppText } from "../../components/AppText";
import { AppTextInput } from "../../components/form/AppTextInput";
import { FieldError } from "../../components/form/FieldLayout";
import { IconButton } from "../../components/IconButton";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { replyBodySchema } from "../../domain/sms";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useSmsActions } from "../../hooks/useSms";
import { useSyncStatus } from "../../hooks/useSync";
import type { SmsThread } from "../../services/sms/smsThreadService";
import { radii, sizes, spacing } from "../../theme/tokens";

const replySchema = object({ body: replyBodySchema });

export function ReplyComposer({ thread }: { thread: SmsThread }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isOffline = useSyncStatus("connection") === "offline";
  const { sendReply } = useSmsActions();
  const { formik, submitForm, discardDraft } = useDraftForm({
    draftKey: `smsReply/${thread.customerPhone}`,
    initialValues: { body: "" },
    schema: replySchema,
    onSubmit: ({ body }) => sendReply(thread, body),
  });
  const { body } = formik.values;
  const isBlank = body.trim() === "";
  const error: string | undefined = isBlank
    ? undefined
    : (formik.errors.body ?? formik.status);

  async function handleSend(): Promise<void> {
    if (await submitForm()) discardDraft();
  }

  return (
    <View style={styles.composer}>
      {isOffline && (
        <AppText variant="caption" color="warning">
          You’re offline. Replies send when you reconnect.
        </AppText>
      )}
      {error && <FieldError message={error} />}
      <View style={styles.row}>
        <AppTextInput
          multiline
          accessibilityLabel="Reply by text"
          placeholder="Reply by text"
          value={body}
          onChangeText={formik.handleChange("body")}
          isInvalid={error !== undefined}
          style={[
            styles.input,
            body === "" && { height: sizes.mainAction * fontScale },
          ]}
        />
        <IconButton
          icon="arrow-up"
          color="onBrand"
          accessibilityLabel="Send"
          disabled={isBlank}
          onPress={handleSend}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    composer: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
    input: {
      flex: 1,
      minHeight: sizes.mainAction,
      maxHeight: 132,
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: sizes.mainAction / 2,
    },
    sendButton: {
      width: sizes.mainAction,
      height: sizes.mainAction,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
  }),
);
