import { object } from "yup";

import { shortTextSchema } from "../../../domain/fieldSchemas";

export const catalogueSchema = object({
  baseUrl: shortTextSchema
    .transform((text: string | null) =>
      text && !text.includes("://") ? `https://${text}` : text,
    )
    .required("Enter your InvenTree address.")
    .matches(
      /^https:\/\/[^\s/@]+(\/\S*)?$/i,
      "Enter a secure address, like https://parts.example.com.",
    ),
  apiKey: shortTextSchema
    .required("Paste your API key.")
    .matches(/^[!-~]+$/, "Paste only the key, with no spaces."),
});

export function formatCatalogueUrl(url: string): string {
  return url.replace("https://", "");
}
