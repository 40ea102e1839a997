import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useFeedback } from "../context/FeedbackProvider";
import { useServices } from "../context/ServicesProvider";
import { parseNotificationTarget } from "../domain/notifications";
import { logUnexpectedError } from "../services/logUnexpectedError";
import { pullJobIfMissing } from "../services/notifications/notificationService";

/** Syncs when a notification arrives, and opens the job or thread of a tapped one. */
export function NotificationRouter() {
  const navigation = useNavigation();
  const services = useServices();
  const { showToast } = useFeedback();
  const { push } = services.adapters;

  useEffect(
    () =>
      push.onReceive(() => {
        services.syncEngine.syncNow().catch(logUnexpectedError);
      }),
    [push, services],
  );

  useEffect(() => {
    async function openJob(jobId: string): Promise<void> {
      try {
        await pullJobIfMissing(services, jobId);
        navigation.navigate("JobCard", { jobId });
      } catch (error) {
        logUnexpectedError(error);
        showToast({
          message: "Couldn’t load that job. Check your connection.",
          action: { label: "Try again", onPress: () => void openJob(jobId) },
        });
      }
    }

    return push.onOpen((data) => {
      const target = parseNotificationTarget(data, services.memberId);
      if (target?.type === "job") void openJob(target.jobId);
      if (target?.type === "smsThread")
        navigation.navigate("SmsThread", {
          customerPhone: target.customerPhone,
        });
    });
  }, [navigation, push, services, showToast]);

  return null;
}
