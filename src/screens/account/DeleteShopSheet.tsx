import { object } from "yup";

import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { TextField } from "../../components/form/TextField";
import { FormSheet } from "../../components/sheet/FormSheet";
import { useSessionManager } from "../../context/SessionProvider";
import { useShop } from "../../context/ShopProvider";
import { shortTextSchema } from "../../domain/fieldSchemas";
import { useValidatedForm } from "../../hooks/useValidatedForm";

const confirmationSchema = object({
  shopName: shortTextSchema.required("Type the shop’s name to confirm."),
});

/** Account deletion for a shop's only member, which deletes the shop too. */
export function DeleteShopSheet({ onClose }: { onClose(): void }) {
  const shop = useShop();
  const sessionManager = useSessionManager();
  const form = useValidatedForm({
    initialValues: { shopName: "" },
    schema: confirmationSchema,
    onSubmit: (request) => sessionManager.deleteAccount(request),
  });
  return (
    <FormSheet
      title="Delete account and shop?"
      form={form}
      submitLabel="Delete account and shop"
      submitVariant="destructive"
      onClose={onClose}
    >
      <AppText color="muted">
        You’re the only member of {shop.name}, so its jobs, customers, invoices
        and photos are deleted with your account. This can’t be undone.
      </AppText>
      {shop.plan === "pro" && (
        <Banner
          tone="warning"
          icon="card"
          title="Cancel Pro in your app store first"
          message="Deleting the shop doesn’t stop the subscription."
        />
      )}
      <TextField
        name="shopName"
        label="Shop name"
        hint={`Type “${shop.name}” to confirm.`}
        autoCorrect={false}
      />
    </FormSheet>
  );
}
