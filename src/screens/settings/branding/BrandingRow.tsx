import { useShop } from "../../../context/ShopProvider";
import { BRAND_SWATCHES } from "../../../theme/palette";
import { joinDetails } from "../../../utils/formatText";
import { SettingsRow } from "../SettingsRow";
import { ColorDot } from "./ColorDot";

export function BrandingRow() {
  const { brandColor, logoKey } = useShop();
  const swatch = BRAND_SWATCHES.find(({ color }) => color === brandColor);
  return (
    <SettingsRow
      page="branding"
      icon="color-palette"
      title="Branding"
      value={joinDetails(
        swatch?.name ?? brandColor,
        logoKey ? "Your logo" : "No logo",
      )}
      trailing={<ColorDot color={brandColor} size={24} />}
      paywallReason="branding"
    />
  );
}
