import { useQueryClient } from "@tanstack/react-query";

import { useServices } from "../context/ServicesProvider";
import type { CalendarView } from "../domain/calendarPeriod";
import { logUnexpectedError } from "../services/logUnexpectedError";
import { useIsWideLayout } from "./useIsWideLayout";
import { useLocalQuery } from "./useLocalQuery";

const STORAGE_KEY = "calendarView";

/** The view that the member last chose on this device, undefined while it loads. */
export function useCalendarView(): [
  view: CalendarView | undefined,
  saveView: (view: CalendarView) => void,
] {
  const { store } = useServices();
  const queryClient = useQueryClient();
  const defaultView = useIsWideLayout() ? "week" : "threeDays";
  const { data, isPending } = useLocalQuery({
    queryKey: [STORAGE_KEY],
    tableNames: [],
    queryFn: () => store.getValue<CalendarView>(STORAGE_KEY),
  });

  function saveView(view: CalendarView): void {
    queryClient.setQueryData([STORAGE_KEY], view);
    store.setValue(STORAGE_KEY, view).catch(logUnexpectedError);
  }

  return [isPending ? undefined : (data ?? defaultView), saveView];
}
