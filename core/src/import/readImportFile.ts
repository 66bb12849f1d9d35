import { unzipSync, type Unzipped } from 'fflate';
import { LIMITS } from '../model';
import { parseBackup, type Backup } from './backup/backupFile';
import { parseCsv, type HeaderPredicate } from './csv';
import { GOOGLE_TASKS_KIND, googleTasksSchema, type GoogleTaskList } from './formats/googleTasks';
import { isNotionHeader } from './formats/notionMapping';
import { isNowlaneHeader } from './formats/nowlaneCsv';
import { isTickTickHeader } from './formats/tickTick';
import { isTodoistHeader } from './formats/todoist';
import { ImportError } from './importError';
import { parseJson, validateJson } from './parseJson';
import type { Table } from './table';

export type ImportFile = { name: string; bytes: Uint8Array };

export type ImportSource = {
  /** Entries of a ZIP archive that are not part of the import. */
  skippedFileNames?: string[];
} & (
  | { format: 'todoist'; tables: Table[] }
  | { format: 'tickTick' | 'notion' | 'nowlaneCsv'; table: Table }
  | { format: 'googleTasks'; lists: GoogleTaskList[] }
  | { format: 'backup'; backup: Backup }
);

/** The limit of a JSON file. The backup of a full account exceeds `LIMITS.bytesPerFile`. */
export const MAX_IMPORT_BYTES = 256 * 1024 * 1024;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const NOTION_ID_PATTERN = / [0-9a-f]{32}(_all)?/;

/** Removes the directory, the extension, the id of Todoist or Notion, and a browser's " (1)". */
function getTableName(fileName: string): string {
  return fileName
    .normalize()
    .replace(/^.*\/|( ?\(\d{1,2}\))?\.\w+$/g, '')
    .replace(NOTION_ID_PATTERN, '')
    .replace(/ \[\w+\]$/, '');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError('notUtf8', { cause });
  }
}

function readJson(text: string): ImportSource {
  const json = parseJson(text) as object;
  if ('formatVersion' in json) return { format: 'backup', backup: parseBackup(json) };
  if ('kind' in json && json.kind === GOOGLE_TASKS_KIND) {
    return { format: 'googleTasks', lists: validateJson(googleTasksSchema, json).items };
  }
  throw new ImportError('unknownFormat');
}

function readCsv(fileName: string, text: string): ImportSource {
  // A Notion database can have any column names; then only the file name identifies it.
  const isFirstRow: HeaderPredicate = (keys) =>
    NOTION_ID_PATTERN.test(fileName) && keys.some(Boolean);
  const candidates = [
    ['nowlaneCsv', isNowlaneHeader],
    ['tickTick', isTickTickHeader],
    ['todoist', isTodoistHeader],
    ['notion', isNotionHeader],
    ['notion', isFirstRow],
  ] as const;
  for (const [format, isHeader] of candidates) {
    const table = parseCsv(getTableName(fileName), text, isHeader);
    if (table) return format === 'todoist' ? { format, tables: [table] } : { format, table };
  }
  throw new ImportError('unknownFormat');
}

function readTextFile({ name, bytes }: ImportFile): ImportSource {
  const text = decodeText(bytes);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) throw new ImportError('emptyFile');
  if (firstCharacter === '{') return readJson(text.trim());
  if (bytes.length > LIMITS.bytesPerFile) throw new ImportError('fileTooLarge');
  return readCsv(name, text.replace(/\r\n?/g, '\n'));
}

/** Returns the names of all files, and the content of the CSV and JSON files. */
function extractArchive(bytes: Uint8Array): { fileNames: string[]; contents: Unzipped } {
  const fileNames: string[] = [];
  let byteCount = 0;
  try {
    const contents = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (/^__MACOSX\/|\.DS_Store$|\/$/.test(name)) return false;
        fileNames.push(name);
        if (!/\.(csv|json)$/i.test(name)) return false;
        byteCount += originalSize;
        if (byteCount > LIMITS.bytesPerFile) throw new ImportError('fileTooLarge');
        return true;
      },
    });
    return { fileNames, contents };
  } catch (cause) {
    throw cause instanceof ImportError ? cause : new ImportError('malformedZip', { cause });
  }
}

/** Reads every Todoist project of an archive or, if it has none, its largest readable file. */
function readArchive(archive: Uint8Array): ImportSource {
  const { fileNames, contents } = extractArchive(archive);
  const errors: ImportError[] = [];
  const entries = Object.entries(contents).flatMap(([name, bytes]) => {
    try {
      return { name, byteCount: bytes.length, source: readTextFile({ name, bytes }) };
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      errors.push(error);
      return [];
    }
  });

  const tables = entries.flatMap(({ source }) =>
    source.format === 'todoist' ? source.tables : [],
  );
  if (tables.length > 0) {
    const readNames = new Set(
      entries.filter(({ source }) => source.format === 'todoist').map(({ name }) => name),
    );
    return {
      format: 'todoist',
      tables,
      skippedFileNames: fileNames.filter((name) => !readNames.has(name)),
    };
  }
  const [largest] = entries.sort((a, b) => b.byteCount - a.byteCount);
  if (!largest) throw errors[0] ?? new ImportError('unknownArchive');
  return { ...largest.source, skippedFileNames: fileNames.filter((name) => name !== largest.name) };
}

/**
 * Recognises the format from the content.
 *
 * @throws ImportError
 */
export function readImportFile(file: ImportFile): ImportSource {
  const isArchive = ZIP_SIGNATURE.every((byte, index) => file.bytes[index] === byte);
  return isArchive ? readArchive(file.bytes) : readTextFile(file);
}
