export interface PickedTable {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Reports and tables that leave by the share sheet or come in by the file picker. Copies go with scratch space. */
export interface Exchange {
  /** Prints a page to an A4 PDF and offers it to other apps. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, text: string): Promise<void>;
  pickTable(): Promise<PickedTable | null>;
}
