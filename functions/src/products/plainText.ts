import { compile } from 'html-to-text';

import { oneLine, shortened } from '../feeds/text';

const MAX_HTML_LENGTH = 20_000;
const BLOCKS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'td', 'th'];

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...BLOCKS.map((selector) => ({ selector, format: 'block' })),
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** A seller's text without its tags, with its entities decoded and a line for each paragraph. */
export function plainText(html: string, maxLength: number): string {
  const lines = htmlToText(shortened(html, MAX_HTML_LENGTH)).split('\n').map(oneLine);
  return shortened(lines.filter((line) => line !== '').join('\n'), maxLength);
}

export function plainLine(html: string, maxLength: number): string {
  return oneLine(plainText(html, maxLength));
}
