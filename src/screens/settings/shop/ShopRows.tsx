import { useFormatters, useShop } from "../../../context/ShopProvider";
import { SettingsRow } from "../SettingsRow";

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
