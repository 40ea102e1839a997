import { useFeedback } from "../context/FeedbackProvider";
import { useServices } from "../context/ServicesProvider";
import {
  deleteLine,
  type LineType,
  restoreLine,
} from "../services/jobLineService";

/** Returns a function that deletes a line, then shows `toastMessage` with Undo. */
export function useDeleteLine(
  lineType: LineType,
  toastMessage: string,
): (lineId: string) => Promise<void> {
  const services = useServices();
  const { showToast, showError } = useFeedback();

  return async (lineId) => {
    await deleteLine(services, lineType, lineId);
    const onPress = () =>
      restoreLine(services, lineType, lineId).catch(showError);
    showToast({ message: toastMessage, action: { label: "Undo", onPress } });
  };
}
