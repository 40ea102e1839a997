import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ChangeHighlight } from "../../../components/ChangeHighlight";
import { FieldError } from "../../../components/form/FieldLayout";
import { ListRow } from "../../../components/ListRow";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useFormatters, useShop } from "../../../context/ShopProvider";
import { calculateLineAmount } from "../../../domain/totals";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useMember } from "../../../hooks/useMembers";
import { useLastPrice } from "../../../hooks/usePartSuggestions";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import type { WithPendingState } from "../../../services/database/expressions";
import { spacing } from "../../../theme/tokens";
import type { PartLine } from "../../../types/api";
import { getFirstName, joinDetails } from "../../../utils/formatText";
import { LineValue } from "../LineValue";
import { ScrollIntoView } from "../ScrollIntoView";
import type { SectionProps } from "../sectionProps";
import { LastPriceButton } from "./LastPriceButton";
import { UnitPriceInput } from "./UnitPriceInput";
import { usePriceEditor } from "./usePriceEditor";
import type { PriceFocus } from "./usePriceFocus";

interface Props extends Omit<SectionProps, "jobId"> {
  line: WithPendingState<PartLine>;
  isPriceEditable: boolean;
  /** Stays true after a blur, so that the button is not removed during a press on it. */
  isLastPriceOffered: boolean;
  nextUnpricedLineId: string | undefined;
  priceFocus: PriceFocus;
}

export const PartLineRow = memo(function PartLineRow({
  line,
  isEditable,
  isPriceEditable,
  isLastPriceOffered,
  nextUnpricedLineId,
  priceFocus,
  onOpenSheet,
}: Props) {
  const styles = useStyles();
  const { formatMoney, formatNumber } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const author = useMember(line.addedBy);
  const changeLabel = useRecentChangeLabel(line.id);
  const editor = usePriceEditor(line.id);
  const needsPrice = isPriceEditable && line.unitPrice === null;
  const lastPrice = useLastPrice(needsPrice ? line : null);

  function getSubtitle(): string {
    if (lastPrice === null)
      return (
        changeLabel ??
        joinDetails(line.partNo, author && getFirstName(author.name))
      );
    const lastPriceLabel = `last ${formatMoney(lastPrice)}`;
    if (isNarrow) return changeLabel ?? lastPriceLabel;
    return joinDetails(changeLabel ?? line.partNo, lastPriceLabel);
  }

  async function acceptLastPrice(price: string): Promise<void> {
    await editor.acceptPrice(price);
    priceFocus.moveFocus(line.id, nextUnpricedLineId);
  }

  return (
    <ChangeHighlight recordId={line.id}>
      <ListRow
        canWrap
        leading={
          <View style={styles.quantity}>
            <AppText variant="detailStrong" isTabular>
              {formatNumber(line.qty)}×
            </AppText>
          </View>
        }
        title={line.description}
        subtitle={getSubtitle()}
        // A wrapping subtitle would move the price inputs below it.
        maxSubtitleLines={isPriceEditable ? 1 : undefined}
        trailing={
          !isPriceEditable && (
            <LineValue isPending={line.isPending}>
              <LineAmount line={line} />
            </LineValue>
          )
        }
        control={
          isPriceEditable && (
            <View style={styles.price}>
              <LineValue isPending={line.isPending}>
                <UnitPriceInput
                  line={line}
                  nextLineId={nextUnpricedLineId}
                  editor={editor}
                  priceFocus={priceFocus}
                />
              </LineValue>
            </View>
          )
        }
        onPress={
          isEditable ? () => onOpenSheet({ kind: "partLine", line }) : undefined
        }
      />
      {isPriceEditable && editor.errorMessage && (
        <View style={styles.error}>
          <FieldError message={editor.errorMessage} />
        </View>
      )}
      {isLastPriceOffered && lastPrice !== null && (
        <ScrollIntoView style={styles.lastPrice}>
          <LastPriceButton price={lastPrice} onAccept={acceptLastPrice} />
        </ScrollIntoView>
      )}
    </ChangeHighlight>
  );
});

function LineAmount({ line }: { line: PartLine }) {
  const { formatMoney } = useFormatters();
  const amount = calculateLineAmount(line, useShop().currencyDigits);
  if (amount === null)
    return (
      <AppText variant="caption" color="muted">
        Not priced
      </AppText>
    );
  return (
    <AppText variant="bodyStrong" isTabular>
      {formatMoney(amount)}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    quantity: {
      minWidth: 38,
      alignItems: "center",
      paddingHorizontal: 6,
      paddingVertical: spacing.xs,
      borderRadius: 8,
      backgroundColor: colors.inset,
    },
    price: { paddingVertical: 6 },
    lastPrice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    error: {
      alignItems: "flex-end",
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
  }),
);
