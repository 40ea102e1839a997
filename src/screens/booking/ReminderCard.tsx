import { useNavigation } from "@react-navigation/native";

import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { TextButton } from "../../components/TextButton";
import { useCurrentMember } from "../../context/ShopProvider";
import { canUseInbox } from "../../domain/sms";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import { useReminderDescription } from "./useReminderDescription";

export function ReminderCard({ details }: { details: BookingDetails }) {
  const navigation = useNavigation();
  const member = useCurrentMember();
  const description = useReminderDescription(details);
  const customerPhone = details.customer?.phone;
  if (!description) return null;
  return (
    <Card>
      <ListRow
        leading={
          <IconTile icon="chatbubble" isDestructive={description.isFailed} />
        }
        title={description.title}
        subtitle={description.subtitle}
        control={
          customerPhone &&
          canUseInbox(member) && (
            <TextButton
              label="Texts"
              onPress={() =>
                navigation.navigate(
                  "SmsThread",
                  { customerPhone },
                  { pop: true },
                )
              }
            />
          )
        }
      />
    </Card>
  );
}
