import {
  StyleSheet,
  type TextStyle,
  type StyleProp,
  useWindowDimensions,
} from "react-native";

import { AppText } from "../../../components/AppText";
import { MAX_GRID_FONT_SCALE } from "../calendarViewProps";

// A generous average, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.56;

interface Props {
  text: string;
  width: number;
  maxLineCount: number;
  style: StyleProp<TextStyle>;
}

/** Puts each word on its own line, and the words past `maxLineCount` on the last. */
function splitIntoLines(words: string[], maxLineCount: number): string[] {
  const lastIndex = Math.min(words.length, maxLineCount) - 1;
  return [...words.slice(0, lastIndex), words.slice(lastIndex).join(" ")];
}

/** Truncates a word that is wider than `width`, which `Text` would break across lines. */
export function TileText({ text, width, maxLineCount, style }: Props) {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_GRID_FONT_SCALE,
  );
  const { fontSize = 0 } = StyleSheet.flatten(style);
  const maxWordLength = width / (fontSize * fontScale * CHARACTER_WIDTH_RATIO);
  const words = text.split(/\s+/);
  const canWrap = words.every(({ length }) => length <= maxWordLength);
  const paragraphs = canWrap ? [text] : splitIntoLines(words, maxLineCount);
  return paragraphs.map((paragraph, index) => (
    <AppText
      key={index}
      numberOfLines={canWrap ? maxLineCount : 1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={style}
    >
      {paragraph}
    </AppText>
  ));
}
