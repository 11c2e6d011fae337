export interface PdfDocument {
  html: string;
  /** Without the extension. */
  fileName: string;
}

export interface ReportPorts {
  /** Renders the document as a PDF and opens the phone's share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
}
