import { useFormikContext } from "formik";
import { useState } from "react";

import { SuggestionList } from "../../../components/form/SuggestionList";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useAdapters } from "../../../context/AdaptersContext";
import { useFormatters } from "../../../context/ShopProvider";
import { formatDecimalInput } from "../../../domain/decimalInput";
import { usePartSuggestions } from "../../../hooks/usePartSuggestions";
import {
  getPartKey,
  type PartSuggestion,
} from "../../../services/partSuggestionService";
import { joinDetails } from "../../../utils/formatText";
import { DEFAULT_QUANTITY, type PartLineValues } from "./partLineForm";

/** Parts used before that match the description. Selecting one fills the form. */
export function PartSuggestions({ jobId }: { jobId: string }) {
  const { device, haptics } = useAdapters();
  const { formatDate, formatNumber } = useFormatters();
  const { values, setValues } = useFormikContext<PartLineValues>();
  const suggestions = usePartSuggestions(jobId, values.description);
  const [selectedDescription, setSelectedDescription] = useState<string>();
  if (values.description === selectedDescription) return null;

  function selectSuggestion(suggestion: PartSuggestion): void {
    const { description, partNo } = suggestion;
    const qty =
      suggestion.source === "vehicle" && values.qty === DEFAULT_QUANTITY
        ? formatDecimalInput(suggestion.qty, device.locale)
        : values.qty;
    haptics.playFeedback("selection");
    setSelectedDescription(description);
    void setValues({ ...values, description, partNo: partNo ?? "", qty });
  }

  function describeUsage(suggestion: PartSuggestion): string {
    if (suggestion.source === "vehicle")
      return `on this vehicle, ${formatDate(suggestion.lastUsedAt)}`;
    return suggestion.useCount === 1
      ? "once in this shop"
      : `${formatNumber(suggestion.useCount)} times in this shop`;
  }

  return (
    <SuggestionList title="Used before">
      {suggestions.map((suggestion) => (
        <ListRow
          key={getPartKey(suggestion)}
          leading={
            <IconTile
              icon={suggestion.source === "vehicle" ? "car-sport" : "time"}
            />
          }
          title={suggestion.description}
          subtitle={joinDetails(suggestion.partNo, describeUsage(suggestion))}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </SuggestionList>
  );
}
