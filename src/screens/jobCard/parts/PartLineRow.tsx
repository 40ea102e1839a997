import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { FieldError } from "../../../components/form/FieldLayout";
import { ListRow } from "../../../components/ListRow";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useFormatters, useShop } from "../../../context/ShopProvider";
import { calculateLineAmount } from "../../../domain/totals";
import { useMember } from "../../../hooks/useMembers";
import type { WithPendingState } from "../../../services/database/expressions";
import { spacing } from "../../../theme/tokens";
import type { PartLine } from "../../../types/api";
import { getFirstName, joinDetails } from "../../../utils/formatText";
import { LineValue } from "../LineValue";
import type { SectionProps } from "../sectionProps";
import { UnitPriceInput } from "./UnitPriceInput";

interface Props extends Omit<SectionProps, "jobId"> {
  line: WithPendingState<PartLine>;
  isPriceEditable: boolean;
}

export const PartLineRow = memo(function PartLineRow({
  line,
  isEditable,
  isPriceEditable,
  onOpenSheet,
}: Props) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const author = useMember(line.addedBy);
  const [priceError, setPriceError] = useState<string | null>(null);
  return (
    <View>
      <ListRow
        leading={
          <View style={styles.quantity}>
            <AppText variant="detailStrong" isTabular>
              {formatNumber(line.qty)}×
            </AppText>
          </View>
        }
        title={line.description}
        subtitle={joinDetails(line.partNo, author && getFirstName(author.name))}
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
                  isInvalid={priceError !== null}
                  onErrorChange={setPriceError}
                />
              </LineValue>
            </View>
          )
        }
        onPress={
          isEditable ? () => onOpenSheet({ kind: "partLine", line }) : undefined
        }
      />
      {priceError && (
        <View style={styles.error}>
          <FieldError message={priceError} />
        </View>
      )}
    </View>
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
    error: {
      alignItems: "flex-end",
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
  }),
);
