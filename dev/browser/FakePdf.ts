import type { PageLayout, Pdf } from "../../src/types/pdf";
import type { PdfRequest } from "../backend/pdfServer";
import { getTestOverrides } from "../testOverrides";

/** Renders through `backend/pdfServer`, and shares a file by downloading it. */
export class FakePdf implements Pdf {
  async renderHtml(html: string, pageLayout: PageLayout): Promise<string> {
    const { pdfServerUrl = process.env.EXPO_PUBLIC_DEV_PDF_URL } =
      getTestOverrides();
    if (!pdfServerUrl)
      throw new Error("EXPO_PUBLIC_DEV_PDF_URL is not set. Run `npm run dev`.");
    const request: PdfRequest = { html, pageLayout };
    const response = await fetch(pdfServerUrl, {
      method: "POST",
      body: JSON.stringify(request),
    });
    if (!response.ok)
      throw new Error(`The PDF server returned status=${response.status}`);
    return URL.createObjectURL(await response.blob());
  }

  async shareFile(uri: string, fileName: string): Promise<void> {
    const link = document.createElement("a");
    link.href = uri;
    link.download = fileName;
    link.click();
  }
}
