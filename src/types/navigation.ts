import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SettingsPageName } from "./settings";

export type TabRouteParams = {
  Calendar: { date: string } | undefined;
  Inbox: undefined;
  Jobs: undefined;
  Settings: undefined;
  Vehicles: undefined;
};

export type AppRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  Booking: { bookingId: string; originalDate: string | null };
  EditBooking: AppRouteParams["Booking"];
  Invoice: { invoiceId: string };
  JobCard: { jobId: string };
  NewBooking: { start: string; memberId: string | null };
  NewJob: { vehicleId?: string } | undefined;
  RejectedMutations: undefined;
  SettingsPage: { page: SettingsPageName };
  SmsThread: { customerPhone: string };
  VehicleHistory: { vehicleId: string };
};

export type ScreenProps<RouteName extends keyof AppRouteParams> =
  NativeStackScreenProps<AppRouteParams, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends AppRouteParams {}
  }
}
