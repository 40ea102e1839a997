import { useNavigation } from "@react-navigation/native";

import { Banner } from "../../../components/Banner";
import { TextButton } from "../../../components/TextButton";
import { useCurrentMember, useShop } from "../../../context/ShopProvider";
import { hasRole } from "../../../domain/permissions";

/** Creating a shop asks for no address, and an issued invoice is immutable. */
export function MissingAddressNotice({
  onCloseSheet,
}: {
  onCloseSheet(): void;
}) {
  const navigation = useNavigation();
  const { address } = useShop();
  const isAdmin = hasRole(useCurrentMember(), "admin");
  if (address) return null;

  function openShopDetails(): void {
    onCloseSheet();
    navigation.navigate("SettingsPage", { page: "shopDetails" });
  }

  return (
    <Banner
      tone="brand"
      icon="storefront"
      title="This invoice won’t show your shop’s address."
      message={isAdmin ? undefined : "An admin can add it in Settings."}
    >
      {isAdmin && <TextButton label="Add address" onPress={openShopDetails} />}
    </Banner>
  );
}
