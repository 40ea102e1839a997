import { useCurrentMember, useMembers, useShop } from "../context/ShopProvider";
import {
  findUsefulTopic,
  type NotificationTopic,
} from "../domain/notifications";
import { isSmsEnabled } from "../domain/sms";
import {
  isPromptDismissed,
  savePromptDismissal,
} from "../services/notifications/notificationService";
import { useJobCounts } from "./useJobs";
import { useLocalQuery } from "./useLocalQuery";
import { useServiceFunction } from "./useServiceFunction";

export function useUsefulNotificationTopic(): NotificationTopic | null {
  const member = useCurrentMember();
  const members = useMembers();
  const shop = useShop();
  const jobCounts = useJobCounts().data;
  return findUsefulTopic(member, {
    hasColleagues: members.some(
      ({ id, status }) => id !== member.id && status === "active",
    ),
    hasSmsAddon: isSmsEnabled(shop),
    openJobCount: jobCounts?.open ?? 0,
  });
}

/** `isDismissed` is true while loading, so that a dismissed prompt never flashes. */
export function useNotificationPromptDismissal(): {
  isDismissed: boolean;
  dismissPrompt(): Promise<void>;
} {
  const saveDismissal = useServiceFunction(savePromptDismissal);
  const { data: isDismissed = true, refetch } = useLocalQuery({
    queryKey: ["isNotificationPromptDismissed"],
    tableNames: [],
    queryFn: isPromptDismissed,
  });

  async function dismissPrompt(): Promise<void> {
    await saveDismissal();
    await refetch();
  }

  return { isDismissed, dismissPrompt };
}
