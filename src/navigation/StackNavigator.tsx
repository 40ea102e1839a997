import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";

import { useBrandTheme } from "../context/BrandThemeProvider";
import { useInvoiceLogoCache } from "../hooks/useInvoices";
import { BookingScreen } from "../screens/booking/BookingScreen";
import { EditBookingScreen } from "../screens/bookingEditor/EditBookingScreen";
import { NewBookingScreen } from "../screens/bookingEditor/NewBookingScreen";
import { InvoiceScreen } from "../screens/invoice/InvoiceScreen";
import { JobCardScreen } from "../screens/jobCard/JobCardScreen";
import { NewJobScreen } from "../screens/newJob/NewJobScreen";
import { RejectedMutationsScreen } from "../screens/rejectedMutations/RejectedMutationsScreen";
import { SettingsPageScreen } from "../screens/settings/SettingsPageScreen";
import { SmsThreadScreen } from "../screens/smsThread/SmsThreadScreen";
import { LongTimerPrompt } from "../screens/timer/LongTimerPrompt";
import { VehicleHistoryScreen } from "../screens/vehicles/VehicleHistoryScreen";
import type { Theme } from "../theme/createTheme";
import type { AppRouteParams } from "../types/navigation";
import { NotificationRouter } from "./NotificationRouter";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<AppRouteParams>();

function createNavigationTheme({
  colors,
  colorScheme,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function StackNavigator() {
  const theme = useBrandTheme();
  useInvoiceLogoCache();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <StatusBar style={theme.statusBarStyle} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="EditBooking" component={EditBookingScreen} />
        <Stack.Screen name="Invoice" component={InvoiceScreen} />
        <Stack.Screen name="JobCard" component={JobCardScreen} />
        <Stack.Screen name="NewBooking" component={NewBookingScreen} />
        <Stack.Screen name="NewJob" component={NewJobScreen} />
        <Stack.Screen
          name="RejectedMutations"
          component={RejectedMutationsScreen}
        />
        <Stack.Screen name="SettingsPage" component={SettingsPageScreen} />
        <Stack.Screen name="SmsThread" component={SmsThreadScreen} />
        <Stack.Screen name="VehicleHistory" component={VehicleHistoryScreen} />
      </Stack.Navigator>
      <LongTimerPrompt />
      <NotificationRouter />
    </NavigationContainer>
  );
}
