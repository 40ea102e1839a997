import type { FileStore } from "../../src/types/media";
import type { PageLayout, Pdf } from "../../src/types/pdf";

/** Its files contain the HTML itself. */
export class FakePdf implements Pdf {
  constructor(private readonly fileStore: FileStore) {}

  readonly renderHtml = jest.fn((html: string, _pageLayout: PageLayout) =>
    this.fileStore.writeBytes(
      "cache/print.pdf",
      Uint8Array.from(Buffer.from(html)),
    ),
  );
  readonly shareFile = jest.fn(async (_uri: string, _fileName: string) => {});
}
