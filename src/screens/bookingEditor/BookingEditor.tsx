import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { FormikProvider } from "formik";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { AppText } from "../../components/AppText";
import { FooterButton } from "../../components/FooterButton";
import { CustomerSection } from "../../components/form/CustomerSection";
import { DraftNotice } from "../../components/form/DraftNotice";
import { OwnerChangeNotice } from "../../components/form/OwnerChangeNotice";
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
  type EditScope,
} from "../../services/bookings/bookingService";
import { formatLocalTime } from "../../utils/formatBooking";
import {
  buildBookingInput,
  buildBookingValues,
  canChooseEditScope,
  createBookingSchema,
} from "./bookingForm";
import { EditScopeSheet } from "./EditScopeSheet";
import { buildRecurrence } from "./recurrenceForm";
import { RecurrenceSection } from "./RecurrenceSection";
import { TimeSection } from "./TimeSection";
import { WorkSection } from "./WorkSection";

interface Props {
  slot: BookingSlot;
  /** Null for a new booking. */
  details: BookingDetails | null;
  onSave(input: BookingInput, scope: EditScope): Promise<void>;
}

export function BookingEditor({ slot, details, onSave }: Props) {
  const navigation = useNavigation();
  const shop = useShop();
  const formatters = useCalendarFormatters();
  const occurrenceKey = details && getOccurrenceKey(details.occurrence);
  const originalRecurrence =
    details?.seriesPosition?.remainingRecurrence ?? null;
  const schema = createBookingSchema(shop, dayjs().year(), originalRecurrence);
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);
  // Not a form value, because a draft must not keep it.
  const scopeRef = useRef<EditScope>("occurrence");
  const form = useDraftForm({
    draftKey: getBookingDraftKey(occurrenceKey),
    initialValues: buildBookingValues(slot, details, shop.timeZone),
    schema,
    onSubmit: (output) => onSave(buildBookingInput(output), scopeRef.current),
  });
  const { values } = form.formik;
  // Saving these again leaves the vehicle's owner as it is, even if it has changed since.
  const hasOriginalVehicleAndCustomer =
    values.registration === details?.vehicle?.registration &&
    values.customerId === details.occurrence.customerId;
  const localStart = convertToLocalTime(
    Date.parse(values.start),
    shop.timeZone,
  );
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The form is taller than a phone, so its submit error can be out of view.
  useEffect(() => {
    if (!form.formik.status) return;
    Keyboard.dismiss();
    scrollViewRef.current?.scrollToEnd();
  }, [form.formik.status]);

  function submitWithScope(scope: EditScope): void {
    scopeRef.current = scope;
    setIsScopeSheetOpen(false);
    void form.submitForm();
  }

  function handleSavePress(): void {
    const needsScope =
      schema.isValidSync(values) &&
      canChooseEditScope(values, buildRecurrence(schema.cast(values)), details);
    if (!needsScope) return submitWithScope("occurrence");
    Keyboard.dismiss();
    setIsScopeSheetOpen(true);
  }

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
        <ScreenContent ref={scrollViewRef}>
          {form.hasRestoredDraft && (
            <DraftNotice onDiscard={form.discardDraft} />
          )}
          <VehicleSection />
          <CustomerSection />
          {!hasOriginalVehicleAndCustomer && <OwnerChangeNotice />}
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
          onPress={handleSavePress}
        />
      </ScreenFooter>
      {isScopeSheetOpen && details?.seriesPosition && (
        <EditScopeSheet
          position={details.seriesPosition}
          start={values.start}
          onSelect={submitWithScope}
          onClose={() => setIsScopeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
