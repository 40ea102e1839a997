import { useFormikContext } from "formik";

import { ReadOnlyField } from "../../../components/form/ReadOnlyField";
import { TextField } from "../../../components/form/TextField";
import { useAdapters } from "../../../context/AdaptersContext";
import { useCurrentMember, useFormatters } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import { canSetPrice } from "../../../domain/permissions";
import { useLastPrice } from "../../../hooks/usePartSuggestions";
import { joinDetails } from "../../../utils/formatText";
import { LastPriceButton } from "./LastPriceButton";
import type { PartLineValues } from "./partLineForm";

/** The part form's price, which a mechanic can only read. */
export function UnitPriceField({ savedPrice }: { savedPrice: string | null }) {
  const member = useCurrentMember();
  const { formatMoney } = useFormatters();
  if (canSetPrice(member)) return <EditableUnitPriceField />;
  return (
    <ReadOnlyField
      label="Unit price"
      value={joinDetails(
        savedPrice && formatMoney(savedPrice),
        "Set by the front desk",
      )}
    />
  );
}

function EditableUnitPriceField() {
  const { locale } = useAdapters().device;
  const { values, setFieldValue } = useFormikContext<PartLineValues>();
  const lastPrice = useLastPrice({
    description: values.description.trim(),
    partNo: values.partNo.trim() || null,
  });
  return (
    <>
      <TextField
        name="unitPrice"
        label="Unit price"
        placeholder="Price it now or later"
        hint="Each, before tax"
        inputMode="decimal"
      />
      {lastPrice !== null && values.unitPrice === "" && (
        <LastPriceButton
          price={lastPrice}
          onAccept={(price) =>
            setFieldValue("unitPrice", formatDecimalInput(price, locale))
          }
        />
      )}
    </>
  );
}
