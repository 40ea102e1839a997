import { FormikProvider } from "formik";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { SubmitError } from "../../components/form/SubmitError";
import { Icon } from "../../components/Icon";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { memberNameSchema } from "../../domain/teamSchemas";
import { useJoinShop } from "../../hooks/useJoinShop";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import type { SignedInState } from "../../services/SessionManager";
import { radii, spacing } from "../../theme/tokens";
import type { Schemas } from "../../types/api";
import { ROLE_LABELS } from "../../utils/formatText";
import { ROLE_DESCRIPTIONS } from "../../utils/roleDescriptions";
import { OwnNameField } from "../account/OwnNameField";

interface Props {
  session: SignedInState;
  invite: Schemas["PendingInvite"];
}

export function InviteCard({ session, invite }: Props) {
  const styles = useStyles();
  const { joinByInvite } = useJoinShop(session);
  const { formik, submitForm } = useValidatedForm({
    initialValues: { name: session.account.name ?? "" },
    schema: memberNameSchema,
    onSubmit: (request) => joinByInvite(invite.id, request),
  });
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.circle}>
          <Icon name="storefront" size={34} color="link" />
        </View>
        <AppText variant="heading" role="heading" style={styles.centeredText}>
          {invite.shopName}
        </AppText>
        <View>
          <Badge tone="brand" label={ROLE_LABELS[invite.role]} />
        </View>
        <AppText variant="detail" color="muted" style={styles.centeredText}>
          {ROLE_DESCRIPTIONS[invite.role]}
        </AppText>
      </View>
      <FormikProvider value={formik}>
        <OwnNameField />
        <SubmitError />
      </FormikProvider>
      <Button
        label="Accept invite"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { gap: spacing.lg },
    summary: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm },
    circle: {
      width: 72,
      height: 72,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    centeredText: { textAlign: "center" },
  }),
);
