import Papa from 'papaparse';

import { findHeader, type Header, type Layout } from './header';

const MIN_BLOCK_LENGTH = 32 * 1024;
const MAX_ROW_LENGTH = 64 * 1024;
const MAX_STRAY_QUOTES_PER_BLOCK = 100;

/** Gives a row's trimmed cell, or '' when the file has no such column. */
export type Row<Column extends string> = (column: Column) => string;

/** A row whose cells can't be matched with the header's columns. */
export const MALFORMED = 'malformed row';

export interface TableBlock<Column extends string> {
  columns: string[];
  rows: (Row<Column> | typeof MALFORMED)[];
}

type Cells = string[] | typeof MALFORMED;

/** Streams separated text as rows, a block at a time. Empty rows are left out. */
export async function* readTable<Column extends string>(
  text: AsyncIterable<string> | Iterable<string>,
  layout: Layout<Column>,
): AsyncGenerator<TableBlock<Column>> {
  let header: Header | undefined;
  let unread = '';

  function takeBlock({ isEndOfFile }: { isEndOfFile: boolean }): TableBlock<Column> {
    if (header === undefined) {
      header = findHeader(unread.slice(0, MIN_BLOCK_LENGTH), layout);
      unread = unread.slice(header.end);
    }
    const { lines, rest } = splitRows(unread, header, isEndOfFile);
    unread = rest;
    return { columns: header.columns, rows: namedRows(lines, header.columns) };
  }

  for await (const piece of text) {
    unread += piece;
    if (unread.length > MIN_BLOCK_LENGTH) yield takeBlock({ isEndOfFile: false });
  }

  const endsMidLine = !/[\r\n]$/.test(unread);
  const lastBlock = takeBlock({ isEndOfFile: true });
  if (endsMidLine && lastBlock.rows.at(-1) === MALFORMED) {
    throw new Error('The feed is cut off in the middle of its last row.');
  }
  yield lastBlock;
}

/** Splits off the rows that are known to be whole. The rest waits for more text. */
function splitRows(
  text: string,
  { delimiter, newline }: Header,
  isEndOfFile: boolean,
): { lines: Cells[]; rest: string } {
  const lines: Cells[] = [];
  let rest = text;
  for (let strayQuotes = 0; strayQuotes <= MAX_STRAY_QUOTES_PER_BLOCK; strayQuotes++) {
    let end = 0;
    Papa.parse<string[]>(rest, {
      delimiter,
      newline,
      step({ data, errors, meta }, parser) {
        const mayGoOn = meta.cursor === rest.length && !isEndOfFile;
        if (mayGoOn || errors.length > 0) return parser.abort();
        lines.push(data);
        end = meta.cursor;
      },
    });
    rest = rest.slice(end);
    if (rest.length <= (isEndOfFile ? 0 : MAX_ROW_LENGTH)) return { lines, rest };

    // A stray quote would swallow the rows below it, so parsing starts again on the next line.
    lines.push(MALFORMED);
    rest = afterFirstLine(rest, newline);
  }
  throw new Error('Too many rows have a stray quote. Quotes inside a cell must be doubled.');
}

function afterFirstLine(text: string, newline: string): string {
  const end = text.indexOf(newline);
  return end === -1 ? '' : text.slice(end + newline.length);
}

function namedRows(lines: Cells[], columns: string[]): TableBlock<string>['rows'] {
  const positions = new Map(columns.map((column, position) => [column, position]));
  const width = columns.findLastIndex((column) => column !== '') + 1;
  return lines
    .filter((cells) => cells === MALFORMED || !areBlank(cells))
    .map((cells) => {
      if (cells === MALFORMED || cells.length < width || !areBlank(cells.slice(width))) {
        return MALFORMED;
      }
      return (column) => {
        const position = positions.get(column);
        return position === undefined ? '' : (cells[position] ?? '').trim();
      };
    });
}

function areBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}
