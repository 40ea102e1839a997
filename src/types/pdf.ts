/** In points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface Pdf {
  /** Resolves to the URI of a temporary file. `html` must load no external resource. */
  renderHtml(html: string, pageLayout: PageLayout): Promise<string>;
  /** Opens the system's share sheet, which also offers printing. */
  shareFile(uri: string, fileName: string): Promise<void>;
}
