import { parseHexColor } from "./hexColor";

test.each(["#FFCC00", "ffcc00", " #fc0 "])("%j reads as #FFCC00", (text) => {
  expect(parseHexColor(text)).toBe("#FFCC00");
});

test.each(["", "yellow", "#FFCC0", "#FFCC0080"])(
  "%j is not a colour",
  (text) => {
    expect(parseHexColor(text)).toBeNull();
  },
);
