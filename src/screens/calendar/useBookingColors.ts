import { useBrandTheme } from "../../context/BrandThemeProvider";
import { useMemberColor } from "../../hooks/useMembers";
import {
  type BookingColors,
  createBookingColors,
  UNASSIGNED_BOOKING_COLOR,
} from "../../theme/createBookingColors";

export function useBookingColors(memberId: string | null): BookingColors {
  const { colorScheme } = useBrandTheme();
  const memberColor = useMemberColor(memberId);
  return createBookingColors(
    memberId ? memberColor : UNASSIGNED_BOOKING_COLOR,
    colorScheme,
  );
}
