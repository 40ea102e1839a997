import type { Route } from "../http";
import { activityRoutes } from "./activityRoutes";
import { authRoutes } from "./authRoutes";
import { billingRoutes } from "./billingRoutes";
import { catalogueRoutes } from "./catalogueRoutes";
import { invoiceRoutes } from "./invoiceRoutes";
import { liveUpdateRoutes } from "./liveUpdateRoutes";
import { photoRoutes } from "./photoRoutes";
import { pushRoutes } from "./pushRoutes";
import { shopRoutes } from "./shopRoutes";
import { syncRoutes } from "./syncRoutes";
import { teamRoutes } from "./teamRoutes";

export const ROUTES: Route[] = [
  ...activityRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...catalogueRoutes,
  ...invoiceRoutes,
  ...liveUpdateRoutes,
  ...photoRoutes,
  ...pushRoutes,
  ...shopRoutes,
  ...syncRoutes,
  ...teamRoutes,
];
