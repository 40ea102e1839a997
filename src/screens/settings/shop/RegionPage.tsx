import { useField } from "formik";
import { object, string } from "yup";

import { Banner } from "../../../components/Banner";
import { SelectField } from "../../../components/form/SelectField";
import { SectionCard, SectionContent } from "../../../components/SectionCard";
import { useShop } from "../../../context/ShopProvider";
import { useUpdateShop } from "../../../hooks/useShopSettings";
import type { Shop } from "../../../types/api";
import { COUNTRY_OPTIONS } from "../../../utils/regionOptions";
import { SettingsFormPage } from "../SettingsFormPage";
import { SettingsNote } from "../SettingsNote";
import { listTimeZoneOptions } from "./timeZoneOptions";
import { UnitField } from "./UnitField";

const DISTANCE_UNITS = [
  { value: "km", label: "Kilometres" },
  { value: "mi", label: "Miles" },
];
const POWER_UNITS = [
  { value: "kw", label: "Kilowatts" },
  { value: "hp", label: "Horsepower" },
];

const regionSchema = object({
  country: string().required(),
  timeZone: string().required(),
  distanceUnit: string<Shop["distanceUnit"]>().required(),
  powerUnit: string<Shop["powerUnit"]>().required(),
});

export function RegionPage() {
  const { country, timeZone, distanceUnit, powerUnit } = useShop();
  const updateShop = useUpdateShop();
  return (
    <SettingsFormPage
      title="Time zone and units"
      draftKey="settings/region"
      initialValues={{ country, timeZone, distanceUnit, powerUnit }}
      schema={regionSchema}
      onSave={updateShop}
    >
      <SectionCard icon="speedometer" title="Units">
        <SectionContent>
          <UnitField
            name="distanceUnit"
            label="Odometer"
            units={DISTANCE_UNITS}
          />
          <DistanceUnitWarning />
          <UnitField name="powerUnit" label="Dyno power" units={POWER_UNITS} />
        </SectionContent>
      </SectionCard>
      <SettingsNote>
        Dyno runs are converted to the unit you choose.
      </SettingsNote>
      <SectionCard icon="globe" title="Where you are">
        <SectionContent>
          <SelectField
            name="country"
            label="Country"
            options={COUNTRY_OPTIONS}
          />
          <SelectField
            name="timeZone"
            label="Time zone"
            options={listTimeZoneOptions(timeZone)}
          />
        </SectionContent>
      </SectionCard>
    </SettingsFormPage>
  );
}

function DistanceUnitWarning() {
  const savedUnit = useShop().distanceUnit;
  const [{ value: selectedUnit }] = useField<string>("distanceUnit");
  if (selectedUnit === savedUnit) return null;
  return (
    <Banner
      tone="warning"
      icon="warning"
      title="Saved readings won’t be converted"
      message={`A reading of 900 ${savedUnit} will show as 900 ${selectedUnit}. Issued invoices don’t change.`}
    />
  );
}
