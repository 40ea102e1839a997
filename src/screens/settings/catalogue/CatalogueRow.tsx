import { useShop } from "../../../context/ShopProvider";
import { SettingsRow } from "../SettingsRow";
import { formatCatalogueUrl } from "./catalogueForm";

export function CatalogueRow() {
  const { catalogueUrl } = useShop();
  return (
    <SettingsRow
      page="catalogue"
      icon="library"
      title="Parts catalogue"
      value={catalogueUrl ? formatCatalogueUrl(catalogueUrl) : "Not connected"}
      // After a downgrade, the admin can still remove a saved key.
      paywallReason={catalogueUrl ? undefined : "catalogue"}
    />
  );
}
