import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

import { fill, text, toSvg, type Drawing } from './drawing';
import { HEIGHT, WIDTH } from './geometry';
import { colours } from './palette';
import { box } from './paths';

/**
 * Pictures have hard edges and more pixels than a 3× phone shows. Their few flat colours then
 * compress without loss to half the size of a lossy file, and scaling down smooths the edges.
 */
const PIXELS_PER_UNIT = 3.5;
const font = {
  loadSystemFonts: false,
  fontFiles: [require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')],
};

function toPng(drawing: Drawing, width: number, height: number, magnification: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    stroke-linecap="round" stroke-linejoin="round" font-family="Inter" font-weight="700">${toSvg(drawing, 1)}</svg>`;
  const fitTo = { mode: 'zoom', value: magnification } as const;
  return new Resvg(svg, { font, fitTo, background: colours.page }).render().asPng();
}

const withHardEdges =
  (scene: Drawing): Drawing =>
  (zoom) =>
    `<g shape-rendering="crispEdges" text-rendering="optimizeSpeed">${toSvg(scene, zoom)}</g>`;

export const renderScene = (scene: Drawing): Buffer =>
  toPng(withHardEdges(scene), WIDTH, HEIGHT, PIXELS_PER_UNIT);

export async function toWebp(png: Buffer): Promise<Buffer> {
  return sharp(png).webp({ lossless: true, quality: 95, effort: 5 }).toBuffer();
}

/** Captioned pictures, three to a row, for looking at many at once. */
export function contactSheet(pictures: readonly { id: string; png: Buffer }[]): Buffer {
  const columns = Math.min(3, pictures.length);
  const [cellWidth, cellHeight] = [WIDTH + 8, HEIGHT + 26];
  const [width, height] = [columns * cellWidth, Math.ceil(pictures.length / columns) * cellHeight];
  const cells = pictures.map(({ id, png }, index): Drawing => {
    const [x, y] = [
      (index % columns) * cellWidth + 4,
      Math.floor(index / columns) * cellHeight + 4,
    ];
    const source = `data:image/png;base64,${png.toString('base64')}`;
    return [
      () => `<image x="${x}" y="${y}" width="${WIDTH}" height="${HEIGHT}" href="${source}"/>`,
      text([x + WIDTH / 2, y + HEIGHT + 10], id, 12),
    ];
  });
  return toPng(
    [fill(box([width / 2, height / 2], width, height), colours.white), cells],
    width,
    height,
    1.5,
  );
}
