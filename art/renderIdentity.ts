import sharp from 'sharp';
import { colors } from '@/components/ui/tokens';

const SIZE = 1024;
const WIRE = 74;
const GAP = 22;

/** The first link of the chain is a heart. */
const HEART =
  'M400 664 C300 586 168 492 168 362 C168 222 338 172 400 300 C462 172 632 222 632 362 C632 492 500 586 400 664Z';
const LINK = 'M452 632 A118 118 0 0 1 619 465 L805 651 A118 118 0 0 1 638 818Z';

const wire = (path: string, color: string, width = WIRE): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;

/** Cuts a gap around `path` within one circle, so that the other link passes under it there. */
const passUnder = (id: string, path: string, x: number, y: number): string => `
  <clipPath id="${id}-crossing"><circle cx="${x}" cy="${y}" r="112"/></clipPath>
  <mask id="${id}" maskUnits="userSpaceOnUse" x="0" y="0" width="${SIZE}" height="${SIZE}">
    <rect width="${SIZE}" height="${SIZE}" fill="white"/>
    <g clip-path="url(#${id}-crossing)">${wire(path, 'black', WIRE + 2 * GAP)}</g>
  </mask>`;

interface Look {
  heart: string;
  link: string;
  scale: number;
  ground?: string;
  pixels?: number;
}

function mark({ heart, link, scale }: Look): string {
  const margin = (SIZE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    ${passUnder('under-link', LINK, 604, 460)}
    ${passUnder('under-heart', HEART, 446, 626)}
    <g transform="translate(${margin} ${margin}) scale(${scale})">
      <g mask="url(#under-link)">${wire(HEART, heart)}</g>
      <g mask="url(#under-heart)">${wire(LINK, link)}</g>
    </g>
  </svg>`;
}

/** Android may mask all but the middle 61% of an adaptive icon, and two thirds of a splash. */
const IMAGES: Record<string, Look> = {
  icon: { heart: colors.white, link: colors.gold, scale: 0.92, ground: colors.primary },
  'android-foreground': { heart: colors.white, link: colors.gold, scale: 0.58 },
  'android-monochrome': { heart: colors.white, link: colors.white, scale: 0.58 },
  notification: { heart: colors.white, link: colors.white, scale: 1.2, pixels: 96 },
  splash: { heart: colors.primary, link: colors.gold, scale: 0.9 },
};

async function main(): Promise<void> {
  for (const [name, look] of Object.entries(IMAGES)) {
    const image = sharp(Buffer.from(mark(look))).resize(look.pixels ?? SIZE);
    if (look.ground) image.flatten({ background: look.ground });
    await image.toFile(`assets/identity/${name}.png`);
  }
}

void main();
