/** One movie, series, album, book or gallery of the demo library. */
export interface DemoTitle {
  /** Relative to the directory of the title's library. */
  directoryName: string;
  /** Writes the title's files into `directory`, which exists. Intermediate files go into `temporaryDirectory`. */
  write: (directory: string, temporaryDirectory: string) => Promise<void>;
}
