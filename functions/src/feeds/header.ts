import Papa from 'papaparse';

import { oneLine, shortened } from './text';

const MAX_LINES_ABOVE_HEADER = 50;

export interface Layout<Column extends string> {
  /** Ends the sentence "This is not …". */
  name: string;
  /** The columns by which the header is recognised. */
  required: Column[];
}

export interface Header {
  columns: string[];
  delimiter: string;
  newline: '\n' | '\r';
  /** Where the first row starts. */
  end: number;
}

/** Finds the first line that names the required columns, below any title or empty rows. */
export function findHeader(opening: string, layout: Layout<string>): Header {
  let fewestMissing = layout.required;
  let end = 0;
  for (const line of opening.split(/(?<=\n|\r(?!\n))/, MAX_LINES_ABOVE_HEADER)) {
    end += line.length;
    const { data, meta } = Papa.parse<string[]>(line, { skipEmptyLines: true });
    const columns = (data[0] ?? []).map(columnName);
    const missing = layout.required.filter((column) => !columns.includes(column));
    if (missing.length === 0) {
      // Cells are trimmed, so LF also serves for CRLF and for a mix of the two.
      const newline = line.endsWith('\r') ? '\r' : '\n';
      return { columns, delimiter: meta.delimiter, newline, end };
    }
    if (missing.length < fewestMissing.length) fewestMissing = missing;
  }
  checkNotEmptyOrWebPage(opening);
  throw new Error(
    `This is not ${layout.name}: it has no column named ${fewestMissing.join(' or ')}. ` +
      `It starts with "${shortened(oneLine(opening), 60)}".`,
  );
}

export function checkNotEmptyOrWebPage(opening: string): void {
  if (opening.trim() === '') throw new Error('The feed is empty.');
  if (/^\s*<(!doctype html|html|head|body)\b/i.test(opening)) {
    throw new Error('This is an HTML page, probably an error page, not a feed.');
  }
}

/** Google accepts `Image Link` and `g:image_link` for `image_link`. */
function columnName(heading: string): string {
  return oneLine(heading).toLowerCase().replace(/^g:/, '').replaceAll(' ', '_');
}
