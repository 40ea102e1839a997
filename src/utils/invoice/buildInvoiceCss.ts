import { createTheme } from "../../theme/createTheme";
import type { PageLayout } from "../../types/pdf";

// Keeps a rounding error in the page height from adding an empty page.
const HEIGHT_TOLERANCE = 4;

/** A ratio fits the page at any print scale, which differs between iOS and Android. */
function formatAspectRatio({ width, height, margin }: PageLayout): string {
  return `${width - 2 * margin} / ${height - 2 * margin - HEIGHT_TOLERANCE}`;
}

/** Uses system fonts, because the print web view cannot read the app's. */
export function buildInvoiceCss(
  brandColor: string,
  pageLayout: PageLayout,
): string {
  const { colors } = createTheme(brandColor, "light");
  return `
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      display: flex; flex-direction: column; justify-content: space-between;
      aspect-ratio: ${formatAspectRatio(pageLayout)};
      color: ${colors.text}; font: 13.5px/1.5 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
      overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
    }
    p { white-space: pre-line; }
    h1 { color: ${colors.link}; font-size: 28px; line-height: 1.2; letter-spacing: -0.6px; }
    h2, th { color: ${colors.link}; font-size: 11px; letter-spacing: 0.8px; text-transform: uppercase; }
    h2 { margin-bottom: 3px; break-after: avoid; }
    .muted { color: ${colors.muted}; }
    .name { font-weight: 700; }
    .party { flex: 1; min-width: 0; }

    .brand-bar { height: 10px; margin-bottom: 28px; border-radius: 5px; background: ${colors.brand}; }
    .superseded {
      margin-bottom: 24px; padding: 12px 16px; border: 2px solid; border-radius: 12px;
      color: ${colors.danger}; background: ${colors.dangerBackground};
    }
    header { display: flex; align-items: flex-start; gap: 16px; }
    header img { max-width: 160px; max-height: 68px; }
    header .party .name { font-size: 21px; line-height: 1.3; letter-spacing: -0.3px; }
    .reference { text-align: right; white-space: nowrap; }

    .panels { display: flex; gap: 16px; margin: 26px 0; }
    .panel {
      display: flex; flex: 1; align-items: flex-start; gap: 12px; padding: 16px;
      border-radius: 12px; background: ${colors.background};
    }
    .registration {
      max-width: 55%; padding: 2px 10px 2px 18px; border: 1px solid; border-radius: 6px;
      background: linear-gradient(to right, ${colors.brand} 9px, ${colors.white} 9px) no-repeat;
      font-size: 17px; font-weight: 700; letter-spacing: 1px;
    }

    table { width: 100%; margin-top: 22px; border-spacing: 0; }
    tr, .totals, footer { break-inside: avoid; page-break-inside: avoid; }
    th, td { padding: 10px 0 10px 16px; text-align: right; vertical-align: top; white-space: nowrap; }
    th { width: 15%; border-bottom: 2px solid ${colors.link}; }
    td { border-bottom: 1px solid ${colors.border}; }
    th:first-child, td:first-child { width: auto; padding-left: 0; text-align: left; white-space: normal; }
    td, .totals { font-variant-numeric: tabular-nums; }

    .totals { width: 44%; margin-left: auto; padding-top: 24px; }
    .amount { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding: 3px 0; }
    .amount :last-child { white-space: nowrap; }
    .total {
      margin-top: 10px; padding: 8px 16px; border-radius: 12px;
      color: ${colors.onBrand}; background: ${colors.brand}; font-size: 21px; font-weight: 700;
    }
    .total :first-child { font-size: 16px; }
    footer { margin-top: 36px; padding-top: 14px; border-top: 1px solid ${colors.border}; }
  `;
}
