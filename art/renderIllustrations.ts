import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { format, resolveConfig } from 'prettier';

import type { Scenes } from './kit';
import { contactSheet, renderScene, toWebp } from './kit/render';

const SCENES = path.resolve('art/scenes');
const OUTPUT = path.resolve('assets/illustrations');

function namesIn(folder: string, extension: string): string[] {
  return readdirSync(folder)
    .filter((file) => file.endsWith(extension))
    .map((file) => path.basename(file, extension))
    .sort();
}

async function loadScenes(name: string): Promise<Scenes> {
  const file = path.join(SCENES, `${path.basename(name, '.ts')}.ts`);
  const { scenes }: { scenes?: Scenes } = await import(pathToFileURL(file).href);
  if (!scenes) throw new Error(`${file} exports no "scenes". Shared parts go in a subfolder.`);
  return scenes;
}

async function writeIndex(): Promise<void> {
  const file = path.join(OUTPUT, 'index.ts');
  const entries = namesIn(OUTPUT, '.webp').map((id) => `'${id}': require('./${id}.webp'),`);
  const source = `// Written by \`npm run art\`. Do not edit.
    export const illustrations = {
      ${entries.join('\n')}
    } satisfies Record<string, number>;`;
  writeFileSync(file, await format(source, { ...(await resolveConfig(file)), filepath: file }));
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { sheet: { type: 'string' } },
    allowPositionals: true,
  });
  const pictures = [];
  for (const name of positionals.length > 0 ? positionals : namesIn(SCENES, '.ts')) {
    for (const [id, scene] of Object.entries(await loadScenes(name))) {
      const png = renderScene(scene());
      const webp = await toWebp(png);
      writeFileSync(path.join(OUTPUT, `${id}.webp`), webp);
      console.log(`${id}: ${(webp.length / 1000).toFixed(1)} kB`);
      pictures.push({ id, png });
    }
  }
  await writeIndex();
  if (values.sheet) writeFileSync(values.sheet, contactSheet(pictures));
}

void main();
