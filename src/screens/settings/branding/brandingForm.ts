import { useFormikContext } from "formik";
import { object, string } from "yup";

import { useShop } from "../../../context/ShopProvider";
import { parseHexColor } from "../../../domain/hexColor";
import type { Shop } from "../../../types/api";

export type Branding = Pick<Shop, "brandColor" | "logoKey">;

const COLOR_CODE_MESSAGE = "Enter a colour code like #0077B6.";

export const brandingSchema = object({
  brandColor: string().transform(parseHexColor).required(COLOR_CODE_MESSAGE),
  logoKey: string().nullable().defined(),
});

/** The form's branding. An invalid `brandColor` falls back to the saved one. */
export function useDraftBranding(): Branding {
  const shop = useShop();
  const { brandColor, logoKey } = useFormikContext<Branding>().values;
  return { brandColor: parseHexColor(brandColor) ?? shop.brandColor, logoKey };
}
