import { boolean, object } from "yup";

import { Card } from "../../../components/Card";
import { TextField } from "../../../components/form/TextField";
import { useShop } from "../../../context/ShopProvider";
import { wholeNumberSchema } from "../../../domain/fieldSchemas";
import { useUpdateShop } from "../../../hooks/useShopSettings";
import { SettingsFormPage } from "../SettingsFormPage";
import { ReminderPreview } from "./ReminderPreview";
import { SmsAddonSwitch } from "./SmsAddonSwitch";

const MAX_REMINDER_HOURS = 168;
const HOURS_MESSAGE = `Enter 1 to ${MAX_REMINDER_HOURS} hours.`;

const smsSettingsSchema = object({
  smsAddon: boolean().required(),
  reminderHours: wholeNumberSchema
    .required(HOURS_MESSAGE)
    .min(1, HOURS_MESSAGE)
    .max(MAX_REMINDER_HOURS, HOURS_MESSAGE),
});

export function SmsPage() {
  const { smsAddon, reminderHours } = useShop();
  const updateShop = useUpdateShop();
  return (
    <SettingsFormPage
      title="Text reminders"
      draftKey="settings/sms"
      initialValues={{ smsAddon, reminderHours: String(reminderHours) }}
      schema={smsSettingsSchema}
      onSave={updateShop}
    >
      <SmsAddonSwitch />
      <Card isPadded>
        <TextField
          name="reminderHours"
          label="Hours before the booking"
          hint="24 is the day before"
          inputMode="numeric"
        />
      </Card>
      <ReminderPreview />
    </SettingsFormPage>
  );
}
