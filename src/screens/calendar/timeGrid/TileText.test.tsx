import { render, screen } from "@testing-library/react-native";

import { BrandThemeProvider } from "../../../context/BrandThemeProvider";
import { TileText } from "./TileText";

function renderTileText(text: string): void {
  render(
    <BrandThemeProvider>
      <TileText
        text={text}
        width={44}
        maxLineCount={2}
        style={{ fontSize: 10 }}
      />
    </BrandThemeProvider>,
  );
}

test("words that fit the width wrap", () => {
  renderTileText("Oil and filter");

  expect(screen.getByText("Oil and filter")).toHaveProp("numberOfLines", 2);
});

test("a word that exceeds the width is truncated to one line", () => {
  renderTileText("Roadworthy check");

  expect(screen.getByText("Roadworthy")).toHaveProp("numberOfLines", 1);
});

test("the last line holds the remaining words", () => {
  renderTileText("Roadworthy check and service");

  expect(screen.getByText("check and service")).toBeOnTheScreen();
});
