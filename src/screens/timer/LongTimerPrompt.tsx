import { useState } from "react";

import { AppText } from "../../components/AppText";
import { DeferredModal } from "../../components/DeferredModal";
import { FooterButton } from "../../components/FooterButton";
import {
  FieldError,
  FieldLayout,
  FieldRow,
} from "../../components/form/FieldLayout";
import { Sheet } from "../../components/sheet/Sheet";
import { useAdapters } from "../../context/AdaptersContext";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { addMinutes, calculateLabourMinutes } from "../../domain/labour";
import {
  useElapsedMs,
  useIsLongTimer,
  useRunningTimer,
  useTimerActions,
} from "../../hooks/useTimer";
import type { RunningTimer } from "../../services/timerService";
import { formatDuration } from "../../utils/formatText";

const SUGGESTED_DURATION_MINUTES = 60;

/** Interrupts any screen once the member's timer has run for more than 12 hours. */
export function LongTimerPrompt() {
  const timer = useRunningTimer();
  return timer && <LongTimerGate key={timer.id} timer={timer} />;
}

function LongTimerGate({ timer }: { timer: RunningTimer }) {
  const isLongTimer = useIsLongTimer(timer);
  if (!isLongTimer) return null;
  return (
    <DeferredModal>
      <LongTimerSheet timer={timer} />
    </DeferredModal>
  );
}

function LongTimerSheet({ timer }: { timer: RunningTimer }) {
  const { DateTimePicker } = useAdapters();
  const { timeZone } = useShop();
  const { formatDayAndTime } = useFormatters();
  const { confirmTimer } = useTimerActions();
  const elapsedMs = useElapsedMs(timer);
  const [endDate, setEndDate] = useState(
    () => new Date(addMinutes(timer.startedAt, SUGGESTED_DURATION_MINUTES)),
  );

  const now = new Date(Date.parse(timer.startedAt) + elapsedMs);
  const elapsedMinutes = calculateLabourMinutes(
    timer.startedAt,
    now.toISOString(),
  );
  const enteredMinutes = calculateLabourMinutes(
    timer.startedAt,
    endDate.toISOString(),
  );
  const isEndValid = enteredMinutes > 0 && endDate <= now;
  const pickerProps = { value: endDate, timeZone, onChange: setEndDate };

  return (
    <Sheet
      title="Was your timer left on?"
      footer={
        <>
          <FooterButton
            variant="secondary"
            label={`Keep ${formatDuration(elapsedMinutes)}`}
            onPress={() => confirmTimer(timer)}
          />
          <FooterButton
            label={
              isEndValid ? `Save ${formatDuration(enteredMinutes)}` : "Save"
            }
            disabled={!isEndValid}
            onPress={() => confirmTimer(timer, endDate.getTime())}
          />
        </>
      }
    >
      <AppText color="muted">
        Your timer on {timer.registration} ({formatDayAndTime(timer.startedAt)})
        has run for more than 12 hours. Keep all of it, or enter when the work
        ended.
      </AppText>
      <FieldRow>
        <FieldLayout label="End date">
          <DateTimePicker
            accessibilityLabel="End date"
            mode="date"
            {...pickerProps}
          />
        </FieldLayout>
        <FieldLayout label="End time">
          <DateTimePicker
            accessibilityLabel="End time"
            mode="time"
            {...pickerProps}
          />
        </FieldLayout>
      </FieldRow>
      {!isEndValid && (
        <FieldError message="Choose a time between the timer’s start and now." />
      )}
    </Sheet>
  );
}
