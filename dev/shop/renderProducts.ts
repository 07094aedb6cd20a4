import { mkdir, rm, writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { DEFIBRILLATORS } from './drawings/defibrillators';
import { DRESSINGS } from './drawings/dressings';
import { EQUIPMENT } from './drawings/equipment';
import { KITS } from './drawings/kits';
import type { Drawing } from './drawings/shapes';

const FOLDER = 'dev/shop/photos';
const SIZE = 720;
const BACKDROPS = ['#DDF1E6', '#DFE9FB', '#FCEBDA', '#E9E4FA', '#DAEFF3'];

/** By the product's id in `dev/feeds/products.tsv`. */
const DRAWINGS = Object.entries({ ...KITS, ...DEFIBRILLATORS, ...DRESSINGS, ...EQUIPMENT });

function inStudio(drawing: Drawing, index: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 200 200">
    <linearGradient id="light" x2="0.6" y2="1">
      <stop stop-color="#FFF" stop-opacity="0.28"/>
      <stop offset="0.5" stop-color="#FFF" stop-opacity="0"/>
      <stop offset="0.5" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.1"/>
    </linearGradient>
    <filter id="shadow" x="-100%" y="-100%" width="300%" height="300%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="1.2" stdDeviation="1.3" flood-color="#0F172A" flood-opacity="0.28"/>
    </filter>
    <filter id="blur" y="-200%" height="500%"><feGaussianBlur stdDeviation="3.5"/></filter>
    <rect width="200" height="200" fill="${BACKDROPS[index % BACKDROPS.length]}"/>
    <circle cx="100" cy="104" r="80" fill="#FFF" opacity="0.45"/>
    <ellipse cx="100" cy="168" rx="60" ry="5" fill="#0F172A" opacity="0.2" filter="url(#blur)"/>
    ${drawing.join('')}
  </svg>`;
}

async function main(): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER);
  for (const [index, [id, drawing]] of DRAWINGS.entries()) {
    const svg = new Resvg(inStudio(drawing, index), { font: { loadSystemFonts: false } });
    await sharp(svg.render().asPng()).webp({ quality: 88 }).toFile(`${FOLDER}/${id}.webp`);
  }
  const index = [
    '// Written by `npm run art:products`.',
    'export const photos: Record<string, number> = {',
    ...DRAWINGS.map(([id]) => `  '${id}': require('./${id}.webp'),`),
    '};\n',
  ];
  await writeFile(`${FOLDER}/index.ts`, index.join('\n'));
}

void main();
