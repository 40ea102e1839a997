import { useFormatters, useShop } from "../../../context/ShopProvider";
import { joinDetails } from "../../../utils/formatText";
import { SettingsRow } from "../SettingsRow";
import { getTimeZoneCity } from "./timeZoneOptions";

function joinLines(text: string): string {
  return text.replace(/,?\s*\n\s*/g, ", ");
}

export function ShopDetailsRow() {
  const { address } = useShop();
  return (
    <SettingsRow
      page="shopDetails"
      icon="storefront"
      title="Shop details"
      value={address ? joinLines(address) : "Add your address for invoices"}
    />
  );
}

export function RegionRow() {
  const { timeZone, distanceUnit, powerUnit } = useShop();
  return (
    <SettingsRow
      page="region"
      icon="globe"
      title="Time zone and units"
      value={joinDetails(
        getTimeZoneCity(timeZone),
        distanceUnit,
        powerUnit === "kw" ? "kW" : "hp",
      )}
    />
  );
}

export function RatesRow() {
  const { labourRate, taxName, taxRate } = useShop();
  const { formatMoney, formatPercent } = useFormatters();
  return (
    <SettingsRow
      page="rates"
      icon="cash"
      title="Rates and tax"
      value={`${formatMoney(labourRate)} an hour · ${taxName} ${formatPercent(taxRate)}`}
    />
  );
}

export function NumberingRow() {
  const { invoicePrefix, nextInvoiceNo } = useShop();
  return (
    <SettingsRow
      page="numbering"
      icon="receipt"
      title="Invoice numbers"
      value={`Next is ${invoicePrefix}${nextInvoiceNo}`}
    />
  );
}

export function PaymentRow() {
  const { paymentInstructions } = useShop();
  return (
    <SettingsRow
      page="payment"
      icon="card"
      title="Payment instructions"
      value={
        paymentInstructions
          ? joinLines(paymentInstructions)
          : "Tell customers how to pay"
      }
    />
  );
}
