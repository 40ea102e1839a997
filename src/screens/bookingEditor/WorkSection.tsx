import { useFormikContext } from "formik";

import { Banner } from "../../components/Banner";
import { MemberField } from "../../components/form/MemberField";
import { TextField } from "../../components/form/TextField";
import { SectionCard, SectionContent } from "../../components/SectionCard";
import { useShop } from "../../context/ShopProvider";
import {
  getBookingWindow,
  getOccurrenceKey,
  type OccurrenceSummary,
} from "../../domain/occurrences";
import { useMemberOccurrences } from "../../hooks/useBookings";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { useMember } from "../../hooks/useMembers";
import { formatTimeRange, getBookingLabels } from "../../utils/formatBooking";
import { getFirstName, joinDetails } from "../../utils/formatText";
import { type BookingValues, parseBookingWindow } from "./bookingForm";

interface Props {
  /** The edited occurrence, which cannot clash with itself. */
  occurrenceKey: string | null;
}

export function WorkSection({ occurrenceKey }: Props) {
  const { timeZone } = useShop();
  const formatters = useCalendarFormatters();
  const { values } = useFormikContext<BookingValues>();
  const member = useMember(values.memberId);
  const clashes = useMemberOccurrences(
    values.memberId,
    parseBookingWindow(values),
  ).filter((occurrence) => getOccurrenceKey(occurrence) !== occurrenceKey);

  function describeClash(occurrence: OccurrenceSummary): string {
    return joinDetails(
      getBookingLabels(occurrence).title,
      formatTimeRange(getBookingWindow(occurrence), timeZone, formatters),
    );
  }

  return (
    <SectionCard icon="construct" title="Work">
      <SectionContent>
        <MemberField name="memberId" label="Mechanic" isOptional />
        {member && clashes.length > 0 && (
          <Banner
            tone="warning"
            icon="warning"
            title={`${getFirstName(member.name)} is already booked then`}
            message={[
              ...clashes.map(describeClash),
              "You can still save this booking.",
            ].join("\n")}
          />
        )}
        <TextField
          name="notes"
          label="Notes"
          placeholder="What needs doing"
          multiline
        />
      </SectionContent>
    </SectionCard>
  );
}
