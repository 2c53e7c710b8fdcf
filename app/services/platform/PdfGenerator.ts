export interface PdfRequest {
  html: string;
  /** The file name without its extension. */
  fileName: string;
  /** The page size in points. Pages have no margin. */
  pageWidth: number;
  pageHeight: number;
}

export interface PdfGenerator {
  /** Writes the PDF to the cache directory and returns its path. */
  generatePdf(request: PdfRequest): Promise<string>;
}
