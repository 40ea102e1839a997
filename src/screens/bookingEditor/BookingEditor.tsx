import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { FormikProvider } from "formik";

import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { CustomerSection } from "../../components/form/CustomerSection";
import { DraftNotice } from "../../components/form/DraftNotice";
import { SubmitError } from "../../components/form/SubmitError";
import { VehicleSection } from "../../components/form/VehicleSection";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { useShop } from "../../context/ShopProvider";
import { getBookingDraftKey, getOccurrenceKey } from "../../domain/occurrences";
import { convertToLocalTime } from "../../domain/timeZone";
import { useCalendarFormatters } from "../../hooks/useCalendarFormatters";
import { useDraftForm } from "../../hooks/useDraftForm";
import type { BookingDetails } from "../../services/bookings/bookingDetailsService";
import {
  type BookingInput,
  type BookingSlot,
  canChangeRecurrence,
} from "../../services/bookings/bookingService";
import { formatLocalTime } from "../../utils/formatBooking";
import {
  buildBookingInput,
  buildBookingValues,
  createBookingSchema,
} from "./bookingForm";
import { RecurrenceSection } from "./RecurrenceSection";
import { TimeSection } from "./TimeSection";
import { WorkSection } from "./WorkSection";

interface Props {
  slot: BookingSlot;
  /** Null for a new booking. */
  details: BookingDetails | null;
  onSave(input: BookingInput): Promise<void>;
}

export function BookingEditor({ slot, details, onSave }: Props) {
  const navigation = useNavigation();
  const shop = useShop();
  const formatters = useCalendarFormatters();
  const occurrenceKey = details && getOccurrenceKey(details.occurrence);
  const originalRecurrence =
    details?.seriesPosition?.remainingRecurrence ?? null;
  const form = useDraftForm({
    draftKey: getBookingDraftKey(occurrenceKey),
    initialValues: buildBookingValues(slot, details, shop.timeZone),
    schema: createBookingSchema(shop, dayjs().year(), originalRecurrence),
    onSubmit: (output) => onSave(buildBookingInput(output)),
  });
  const localStart = convertToLocalTime(
    Date.parse(form.formik.values.start),
    shop.timeZone,
  );

  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar
          title={details ? "Edit booking" : "New booking"}
          onBack={navigation.goBack}
        >
          <AppText
            variant="caption"
            color="onBrand"
            maxFontSizeMultiplier={1.2}
          >
            {formatLocalTime(localStart, formatters)}
          </AppText>
        </HeaderBar>
      </ScreenHeader>
      <FormikProvider value={form.formik}>
        <ScreenContent>
          {form.hasRestoredDraft && (
            <DraftNotice onDiscard={form.discardDraft} />
          )}
          <VehicleSection />
          <CustomerSection />
          <TimeSection />
          <WorkSection occurrenceKey={occurrenceKey} />
          {(!details || canChangeRecurrence(details)) && (
            <RecurrenceSection original={details} />
          )}
          <SubmitError />
        </ScreenContent>
      </FormikProvider>
      <ScreenFooter>
        <FooterButton
          label="Save booking"
          isLoading={form.formik.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
