import { useCallback } from "react";

import { useServices } from "../context/ServicesProvider";
import type { ShopServices } from "../services/shopServices";

/** Binds a service function to the signed-in member's services. */
export function useServiceFunction<Arguments extends unknown[], Result>(
  serviceFunction: (services: ShopServices, ...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const services = useServices();
  return useCallback(
    (...args: Arguments) => serviceFunction(services, ...args),
    [services, serviceFunction],
  );
}
