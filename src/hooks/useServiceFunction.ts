import { useCallback } from "react";

import { useServices } from "../context/ServicesProvider";
import type { ShopServices } from "../services/shopServices";

/** The type of `ServiceFunction` without its `services` parameter. */
export type Bound<ServiceFunction> = ServiceFunction extends (
  services: ShopServices,
  ...args: infer Arguments
) => infer Result
  ? (...args: Arguments) => Result
  : never;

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
