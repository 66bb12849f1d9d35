import Papa from 'papaparse';
import { ImportError } from './importError';
import { createTable, toKey, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const MARKDOWN_FENCE = '```';

/** Receives `toKey` of each cell of a candidate row. */
export type HeaderPredicate = (keys: string[]) => boolean;

type Header = { delimiter: string; rowIndex: number; columnNames: string[] };

function trimCell(cell: string): string {
  return cell.trim();
}

/** A preamble defeats delimiter detection, so the delimiter is the one that yields the widest header. */
function findHeader(text: string, isHeader: HeaderPredicate): Header | undefined {
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
      transform: trimCell,
    });
    const rowIndex = data.findIndex((cells) => isHeader(cells.map(toKey)));
    const columnNames = data[rowIndex];
    return columnNames ? { delimiter, rowIndex, columnNames } : [];
  }).sort((a, b) => b.columnNames.length - a.columnNames.length)[0];
}

/** Returns `null` if no row satisfies `isHeader`. Empty rows and repeated headers are left out. */
export function parseCsv(name: string, text: string, isHeader: HeaderPredicate): Table | null {
  const header = findHeader(text.slice(0, HEADER_SEARCH_LENGTH), isHeader);
  if (!header) return null;
  const { delimiter, rowIndex, columnNames } = header;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: trimCell });
  // An unbalanced quote merges the following rows into one cell.
  const [error] = errors;
  if (error) throw new ImportError('malformedCsv', { location: String((error.row ?? 0) + 1) });

  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell && cell !== MARKDOWN_FENCE))
    .filter(({ cells }) => columnNames.some((columnName, index) => columnName !== cells[index]));
  return createTable(name, columnNames, rows);
}
