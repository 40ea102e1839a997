import { createContext, type ReactNode, useMemo } from "react";

import type { ShopData } from "../services/shopService";
import type { Member, Shop } from "../types/api";
import { createFormatters, type Formatters } from "../utils/createFormatters";
import { BrandThemeProvider } from "./BrandThemeProvider";
import { useServices } from "./ServicesProvider";
import { useRequiredContext } from "./useRequiredContext";

const ShopContext = createContext<ShopData | null>(null);
const FormattersContext = createContext<Formatters | null>(null);

/** Provides the shop, its members, its theme and its formatters. */
export function ShopProvider({
  shopData,
  children,
}: {
  shopData: ShopData;
  children: ReactNode;
}) {
  const { adapters, clock } = useServices();
  const { locale } = adapters.device;
  const {
    brandColor,
    currency,
    currencyDigits,
    distanceUnit,
    powerUnit,
    timeZone,
  } = shopData.shop;
  const formatters = useMemo(
    () =>
      createFormatters({
        locale,
        currency,
        currencyDigits,
        distanceUnit,
        powerUnit,
        timeZone,
        getTimeMs: clock.getTimeMs,
      }),
    [
      locale,
      currency,
      currencyDigits,
      distanceUnit,
      powerUnit,
      timeZone,
      clock,
    ],
  );

  return (
    <ShopContext value={shopData}>
      <FormattersContext value={formatters}>
        <BrandThemeProvider brandColor={brandColor}>
          {children}
        </BrandThemeProvider>
      </FormattersContext>
    </ShopContext>
  );
}

export function useShop(): Shop {
  return useRequiredContext(ShopContext, "ShopProvider").shop;
}

export function useCurrentMember(): Member {
  return useRequiredContext(ShopContext, "ShopProvider").currentMember;
}

/** Includes invited and removed members. */
export function useMembers(): Member[] {
  return useRequiredContext(ShopContext, "ShopProvider").members;
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "ShopProvider");
}
