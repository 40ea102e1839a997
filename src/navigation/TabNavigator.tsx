import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "../components/Icon";
import { useBrandTheme } from "../context/BrandThemeProvider";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { useInboxTab } from "../screens/inbox/useInboxTab";
import { JobsScreen } from "../screens/jobs/JobsScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { useSettingsTab } from "../screens/settings/useSettingsTab";
import { TimerBar } from "../screens/timer/TimerBar";
import { fonts } from "../theme/tokens";
import type { TabRouteParams } from "../types/navigation";
import { VehiclesNavigator } from "./VehiclesNavigator";

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <TimerBar />
      <BottomTabBar {...props} />
    </>
  );
}

function createTabOptions(
  label: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? "link" : "muted"}
      />
    ),
  };
}

export function TabNavigator() {
  const { colors } = useBrandTheme();
  const insets = useSafeAreaInsets();
  const inboxTab = useInboxTab();
  const settingsTab = useSettingsTab();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      // HorizontalSafeArea has already applied these insets.
      safeAreaInsets={{ left: 0, right: 0 }}
      screenOptions={{
        headerShown: false,
        // Five scaled labels fit neither the width nor the height of the bar.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Jobs"
        component={JobsScreen}
        options={createTabOptions("Jobs", "clipboard", "clipboard-outline")}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions("Calendar", "calendar", "calendar-outline")}
      />
      <Tab.Screen
        name="Vehicles"
        component={VehiclesNavigator}
        options={createTabOptions("Vehicles", "car-sport", "car-sport-outline")}
      />
      {inboxTab.isVisible && (
        <Tab.Screen
          name="Inbox"
          component={InboxScreen}
          options={{
            ...createTabOptions("Inbox", "chatbubbles", "chatbubbles-outline"),
            ...inboxTab.badgeOptions,
          }}
        />
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(
          settingsTab.title,
          settingsTab.focusedIcon,
          settingsTab.icon,
        )}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "normal",
  },
});
