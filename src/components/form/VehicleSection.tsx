import { useFormikContext } from "formik";
import { StyleSheet } from "react-native";

import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useVehicleSuggestions } from "../../hooks/useVehicles";
import type { VehicleWithOwner } from "../../services/vehicleService";
import { fonts } from "../../theme/tokens";
import { formatVehicleName, joinDetails } from "../../utils/formatText";
import { ListRow } from "../ListRow";
import { RegistrationPlate } from "../RegistrationPlate";
import { SectionCard, SectionContent } from "../SectionCard";
import { TextButton } from "../TextButton";
import { FieldRow } from "./FieldLayout";
import { SuggestionList } from "./SuggestionList";
import { TextField } from "./TextField";
import {
  type CustomerValues,
  EMPTY_CUSTOMER_VALUES,
  EMPTY_VEHICLE_VALUES,
  getSelectedVehicleValues,
  type VehicleValues,
} from "./vehicleAndCustomerValues";

export function VehicleSection({ isInSheet }: { isInSheet?: boolean }) {
  const { values, setValues } = useFormikContext<
    VehicleValues & CustomerValues
  >();
  const isNarrow = useIsNarrowLayout();
  const suggestions = useVehicleSuggestions(values.registration);

  function selectVehicle(vehicle: VehicleWithOwner): void {
    void setValues({ ...values, ...getSelectedVehicleValues(vehicle) });
  }

  function clearVehicle(): void {
    void setValues({
      ...values,
      ...EMPTY_VEHICLE_VALUES,
      ...EMPTY_CUSTOMER_VALUES,
    });
  }

  return (
    <SectionCard icon="car-sport" title="Vehicle" isInSheet={isInSheet}>
      {values.isVehicleSelected ? (
        <ListRow
          leading={
            !isNarrow && (
              <RegistrationPlate registration={values.registration} />
            )
          }
          title={
            formatVehicleName({ make: values.make, model: values.model }) ||
            "Vehicle"
          }
          subtitle={joinDetails(isNarrow && values.registration, values.year)}
          control={
            <TextButton
              label="Change"
              accessibilityLabel="Change vehicle"
              onPress={clearVehicle}
            />
          }
        />
      ) : (
        <SectionContent>
          <TextField
            name="registration"
            label="Registration"
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.registration}
          />
          <SuggestionList title="Been here before">
            {suggestions.map((vehicle) => (
              <ListRow
                key={vehicle.id}
                leading={
                  <RegistrationPlate registration={vehicle.registration} />
                }
                title={formatVehicleName(vehicle) || "Vehicle"}
                subtitle={vehicle.customerName}
                onPress={() => selectVehicle(vehicle)}
              />
            ))}
          </SuggestionList>
          <FieldRow>
            <TextField
              name="make"
              label="Make"
              placeholder="Optional"
              autoCapitalize="words"
            />
            <TextField
              name="model"
              label="Model"
              placeholder="Optional"
              autoCapitalize="words"
              autoCorrect={false}
            />
          </FieldRow>
          <TextField
            name="year"
            label="Year"
            placeholder="Optional"
            inputMode="numeric"
          />
        </SectionContent>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  registration: {
    fontFamily: fonts.condensedBold,
    fontSize: 26,
    letterSpacing: 1.8,
  },
});
