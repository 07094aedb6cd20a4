/** SVG for one product, on a square of 200. It stands on the line y = 165. */
export type Drawing = string[];

export const WHITE = '#FFFFFF';
export const INK = '#1E293B';
export const SLATE = '#475569';
export const STEEL = '#CBD5E1';
export const GREEN = '#15934F';
export const DEEP_GREEN = '#0F6B3A';
export const BLUE = '#2563EB';
export const NAVY = '#1E3A8A';
export const SKY = '#7DC8F7';
export const TEAL = '#14A8A0';
export const ORANGE = '#F97316';
export const YELLOW = '#FBBF24';
export const TAN = '#E3AC7B';
export const CREAM = '#F8E7D0';

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, color: string, width: number, dashes = 'none'): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Gives a filled shape its volume: light from the top left, and a shadow under it. */
export function solid(filled: string): string {
  return `<g filter="url(#shadow)">${filled}</g>${filled.replace(/fill="[^"]+"/, 'fill="url(#light)"')}`;
}

/** Moves parts that were drawn around the origin. `turn` is in degrees. */
export function place({ x = 100, y = 105, turn = 0, scale = 1 }, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${parts.join('')}</g>`;
}

/** The first-aid sign is white on green. A red cross is a protected emblem. */
export const FIRST_AID_SIGN = [
  box(-22, -22, 44, 44, 10, WHITE),
  box(-19, -19, 38, 38, 8, GREEN),
  box(-4.5, -13, 9, 26, 1.5, WHITE),
  box(-13, -4.5, 26, 9, 1.5, WHITE),
].join('');

export function heartAndBolt(heart: string, bolt: string): string {
  return (
    shape('M0 19C-30 0-21-19-9-18Q-3-17 0-11Q3-17 9-18C21-19 30 0 0 19Z', heart) +
    shape('M3-9L-7 3H-1L-3 12L7-1H1Z', bolt)
  );
}
