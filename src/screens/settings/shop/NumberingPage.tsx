import { useFormikContext } from "formik";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { TextField } from "../../../components/form/TextField";
import { useShop } from "../../../context/ShopProvider";
import { createNumberingSchema } from "../../../domain/invoiceNumbering";
import {
  useRepeatableInvoiceNos,
  useUpdateShop,
} from "../../../hooks/useShopSettings";
import { spacing } from "../../../theme/tokens";
import { SettingsFormPage } from "../SettingsFormPage";

export function NumberingPage() {
  const { invoicePrefix, nextInvoiceNo } = useShop();
  const updateShop = useUpdateShop();
  const issuedInvoiceNos = useRepeatableInvoiceNos().data ?? [];
  const schema = createNumberingSchema(nextInvoiceNo, issuedInvoiceNos);
  return (
    <SettingsFormPage
      title="Invoice numbers"
      draftKey="settings/numbering"
      initialValues={{ invoicePrefix, nextInvoiceNo: String(nextInvoiceNo) }}
      schema={schema}
      onSave={updateShop}
    >
      <NumberPreview schema={schema} />
      <Card isPadded>
        <TextField
          name="invoicePrefix"
          label="Prefix"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="nextInvoiceNo"
          label="Next number"
          hint="Raise it to carry on from your old invoice book"
          inputMode="numeric"
        />
      </Card>
    </SettingsFormPage>
  );
}

function NumberPreview({
  schema,
}: {
  schema: ReturnType<typeof createNumberingSchema>;
}) {
  const shop = useShop();
  const { values } = useFormikContext();
  const numbering = schema.isValidSync(values) ? schema.cast(values) : null;
  return (
    <Card isPadded style={styles.preview}>
      <AppText variant="captionStrong" color="muted">
        Your next invoice
      </AppText>
      <AppText
        variant="title"
        color={numbering ? "link" : "muted"}
        style={styles.centered}
      >
        {numbering
          ? `${numbering.invoicePrefix}${numbering.nextInvoiceNo}`
          : "—"}
      </AppText>
      {numbering && numbering.nextInvoiceNo > shop.nextInvoiceNo ? (
        <AppText
          variant="captionStrong"
          color="warning"
          style={styles.centered}
        >
          Once saved, it can’t be lowered.
        </AppText>
      ) : (
        <AppText variant="caption" color="muted" style={styles.centered}>
          {numbering
            ? "Each invoice after it counts up by one."
            : "Check the prefix and number."}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", gap: spacing.xs },
  centered: { textAlign: "center" },
});
