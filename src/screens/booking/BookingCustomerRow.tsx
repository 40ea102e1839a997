import { useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { canEditVehicle } from "../../domain/permissions";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { spacing } from "../../theme/tokens";
import type { Customer } from "../../types/api";
import { EditCustomerSheet } from "../vehicles/EditCustomerSheet";

/** A customer who has no vehicle can be edited only here. */
export function BookingCustomerRow({ customer }: { customer: Customer }) {
  const { country } = useShop();
  const isReadOnly = useIsReadOnly();
  const canEdit = canEditVehicle(useCurrentMember()) && !isReadOnly;
  const [isEditing, setIsEditing] = useState(false);
  const { name, phone } = customer;
  return (
    <>
      <ListRow
        leading={<IconTile icon="person" />}
        title={name}
        subtitle={phone ? formatPhoneNumber(phone, country) : "No phone number"}
        control={
          canEdit && (
            <IconButton
              icon="create-outline"
              size={20}
              color="link"
              accessibilityLabel="Edit customer"
              onPress={() => setIsEditing(true)}
              style={styles.editButton}
            />
          )
        }
      />
      {isEditing && (
        <EditCustomerSheet
          customer={customer}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { marginRight: -spacing.md },
});
