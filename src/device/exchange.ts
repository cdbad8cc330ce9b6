export interface PickedTable {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Reports and tables that leave through the share sheet or come in through the file picker. */
export interface Exchange {
  /** Prints a page to an A4 PDF and offers it to other apps. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, text: string): Promise<void>;
  pickTable(): Promise<PickedTable | null>;
  removeSharedCopies(): Promise<void>;
}
