export type ImportErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'notUtf8'
  | 'unknownFormat'
  | 'malformedCsv'
  | 'malformedJson'
  | 'malformedZip'
  | 'unknownArchive'
  | 'invalidValue'
  | 'newerVersion';

/** A file that cannot be imported at all. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** The row number for `malformedCsv`, and the JSON path for `invalidValue`. */
  readonly location: string;

  constructor(code: ImportErrorCode, options: { location?: string; cause?: unknown } = {}) {
    super(options.location ? `${code} at ${options.location}` : code, options);
    this.code = code;
    this.location = options.location ?? '';
  }
}
