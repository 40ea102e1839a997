import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Pdf } from "../types/pdf";

/** iOS reads the `margins` option and Android reads CSS. Setting both could double them. */
function applyMargin(html: string, margin: number): FilePrintOptions {
  if (Platform.OS === "ios") {
    return {
      html,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    };
  }
  const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
  return { html: html.replace("</head>", `${pageStyle}</head>`) };
}

export const pdf: Pdf = {
  async renderHtml(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      ...applyMargin(html, margin),
      width,
      height,
      // Android would otherwise apply the device's font scale.
      textZoom: 100,
    });
    return uri;
  },
  shareFile: (uri, fileName) =>
    shareAsync(uri, {
      mimeType: "application/pdf",
      UTI: "com.adobe.pdf",
      dialogTitle: fileName,
    }),
};
