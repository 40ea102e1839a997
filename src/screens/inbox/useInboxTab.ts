import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";

import { useCurrentMember } from "../../context/ShopProvider";
import { canUseInbox } from "../../domain/sms";
import { useUnreadMessageCount } from "../../hooks/useSms";
import { fonts } from "../../theme/tokens";

const MAX_BADGE_COUNT = 99;

interface InboxTab {
  isVisible: boolean;
  badgeOptions: BottomTabNavigationOptions;
}

export function useInboxTab(): InboxTab {
  const isVisible = canUseInbox(useCurrentMember());
  const unreadCount = useUnreadMessageCount();
  if (unreadCount === 0) return { isVisible, badgeOptions: {} };
  return {
    isVisible,
    badgeOptions: {
      tabBarAccessibilityLabel: `Inbox, ${unreadCount} unread`,
      tabBarBadge:
        unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
      tabBarBadgeStyle: { fontFamily: fonts.bold, fontSize: 11 },
    },
  };
}
