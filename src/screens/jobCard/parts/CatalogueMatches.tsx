import type { UseQueryResult } from "@tanstack/react-query";
import { useFormikContext } from "formik";
import { useState } from "react";

import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { SuggestionList } from "../../../components/form/SuggestionList";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useAdapters } from "../../../context/AdaptersContext";
import { useFormatters } from "../../../context/ShopProvider";
import { useCatalogueSearch } from "../../../hooks/useCatalogue";
import type {
  CatalogueMatch,
  CatalogueSearchResponse,
} from "../../../services/catalogueService";
import { hasFailureCode } from "../../../types/HttpRequestError";
import type { PartLineValues } from "./partLineForm";

function describeFailure(error: Error): string {
  if (hasFailureCode(error, "unreachable"))
    return "The catalogue needs a connection. You can still add the part.";
  if (
    hasFailureCode(error, "catalogue_key_invalid") ||
    hasFailureCode(error, "catalogue_key_forbidden")
  )
    return "The catalogue didn’t accept the shop’s key. An admin can change it in Settings.";
  return "The catalogue isn’t answering. You can still add the part.";
}

function getStatusText({
  data,
  error,
}: UseQueryResult<CatalogueSearchResponse>): string | null {
  if (error) return describeFailure(error);
  if (!data) return "Searching the catalogue…";
  if (data.totalCount === 0) return "No match in the catalogue.";
  const omittedCount = data.totalCount - data.parts.length;
  return omittedCount > 0
    ? `${omittedCount} more in the catalogue. Keep typing to narrow it down.`
    : null;
}

/** Catalogue parts that match the form's description. Selecting one fills the form. */
export function CatalogueMatches() {
  const { haptics } = useAdapters();
  const { values, setValues } = useFormikContext<PartLineValues>();
  // A part that gets its number, from any suggestion or by hand, needs no lookup
  // until its description changes.
  const [identifiedPart, setIdentifiedPart] = useState(values);
  if (values.partNo !== identifiedPart.partNo) setIdentifiedPart(values);
  const isIdentified = values.description === identifiedPart.description;
  const search = useCatalogueSearch(isIdentified ? "" : values.description);
  if (!search) return null;
  const statusText = getStatusText(search);

  function selectMatch({ name, partNo }: CatalogueMatch): void {
    haptics.playFeedback("selection");
    const part = { ...values, description: name, partNo: partNo ?? "" };
    setIdentifiedPart(part);
    void setValues(part);
  }

  return (
    <>
      <SuggestionList title="In your catalogue">
        {(search.data?.parts ?? []).map((match) => (
          <ListRow
            key={match.id}
            leading={<IconTile icon="library" />}
            title={match.name}
            subtitle={match.partNo}
            trailing={
              match.stockQty !== null && (
                <StockBadge stockQty={match.stockQty} />
              )
            }
            onPress={() => selectMatch(match)}
          />
        ))}
      </SuggestionList>
      {statusText && (
        <AppText variant="caption" color="muted">
          {statusText}
        </AppText>
      )}
    </>
  );
}

function StockBadge({ stockQty }: { stockQty: string }) {
  const { formatNumber } = useFormatters();
  return Number(stockQty) > 0 ? (
    <Badge tone="success" label={`${formatNumber(stockQty)} in stock`} />
  ) : (
    <Badge tone="warning" label="No stock" />
  );
}
