import Papa from 'papaparse';

import { findHeader, type Header, type Layout } from './header';

const BLOCK_LENGTH = 256 * 1024;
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
  for await (const { block, isLast } of inBlocks(text)) {
    unread += block;
    if (header === undefined) {
      header = findHeader(unread.slice(0, MAX_ROW_LENGTH), layout);
      unread = unread.slice(header.end);
    }
    // A row that starts near the end of a block may go on in the next one.
    const { lines, rest } = splitRows(unread, isLast ? 0 : MAX_ROW_LENGTH, header);
    const rows = namedRows(lines, header.columns);
    if (isLast && rows.at(-1) === MALFORMED && !unread.endsWith(header.newline)) {
      throw new Error('The feed is cut off in the middle of its last row.');
    }
    unread = rest;
    yield { columns: header.columns, rows };
  }
}

/** Evens out the pieces in which text arrives, so that they have no effect on the result. */
async function* inBlocks(
  text: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<{ block: string; isLast: boolean }> {
  let waiting = '';
  for await (const piece of text) {
    waiting += piece;
    while (waiting.length > BLOCK_LENGTH) {
      yield { block: waiting.slice(0, BLOCK_LENGTH), isLast: false };
      waiting = waiting.slice(BLOCK_LENGTH);
    }
  }
  yield { block: waiting, isLast: true };
}

/** Splits rows off `text` until at most `margin` characters are left. */
function splitRows(
  text: string,
  margin: number,
  { delimiter, newline }: Header,
): { lines: Cells[]; rest: string } {
  const lines: Cells[] = [];
  let rest = text;
  for (let strayQuotes = 0; rest.length > margin; strayQuotes++) {
    if (strayQuotes > MAX_STRAY_QUOTES_PER_BLOCK) {
      throw new Error('Too many rows have a stray quote. Quotes inside a cell must be doubled.');
    }
    const input = rest;
    Papa.parse<string[]>(input, {
      delimiter,
      newline,
      step({ data, errors, meta }, parser) {
        // A stray quote would swallow the rows below it, so parsing starts again on the next line.
        const hasStrayQuote = errors.length > 0;
        lines.push(hasStrayQuote ? MALFORMED : data);
        rest = hasStrayQuote ? afterFirstLine(rest, newline) : input.slice(meta.cursor);
        if (hasStrayQuote || rest.length <= margin) parser.abort();
      },
    });
  }
  return { lines, rest };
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
