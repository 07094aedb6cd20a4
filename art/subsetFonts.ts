import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };

function charactersBetween(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));
}

const LATIN = `${charactersBetween(0x20, 0x7e)}${charactersBetween(0xa0, 0xff)}ŒœŸ–—‘’“”•›…€≈−\u202F`;

async function main(): Promise<void> {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const source = `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`;
    const font = await readFile(require.resolve(source));
    await writeFile(`assets/fonts/Inter-${name}.ttf`, await subsetFont(font, LATIN));
  }
}

void main();
