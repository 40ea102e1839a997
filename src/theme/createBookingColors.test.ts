import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import {
  createBookingColors,
  UNASSIGNED_BOOKING_COLOR,
} from "./createBookingColors";
import { MEMBER_COLORS } from "./palette";

extend([a11yPlugin]);

test.each(["light", "dark"] as const)(
  "booking text has 4.5:1 contrast in %s mode",
  (colorScheme) => {
    const contrasts = [...MEMBER_COLORS, UNASSIGNED_BOOKING_COLOR]
      .map((color) => createBookingColors(color, colorScheme))
      .map(({ foreground, background }) =>
        colord(foreground).contrast(background),
      );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
