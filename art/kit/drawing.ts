import { createHash } from 'node:crypto';

import type { Placement, Point } from './geometry';
import { colours } from './palette';
import type { Path } from './paths';

/**
 * SVG that is told how much it is magnified, so that outlines keep one weight at any size.
 * A list is drawn back to front; `false` draws nothing.
 */
export type Drawing = ((zoom: number) => string) | readonly Drawing[] | false;

/** What a scene file exports: its pictures, by id. */
export type Scenes = Record<string, () => Drawing>;

export const OUTLINE = 1.3;
export const FINE = 0.85;

export function toSvg(drawing: Drawing, zoom: number): string {
  if (drawing === false) return '';
  if (typeof drawing === 'function') return drawing(zoom);
  return drawing.map((part) => toSvg(part, zoom)).join('');
}

/** A flat colour with no outline. */
export function fill(path: Path, colour: string, opacity = 1): Drawing {
  return () => `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>`;
}

/** A stroke with a real width, which grows in a close-up: a strap, a cable, an eyebrow. */
export function band(path: Path, colour: string, width: number): Drawing {
  return () => `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

/** A pen line, whose weight is the same at any zoom. */
export function line(path: Path, colour: string = colours.ink, weight = OUTLINE): Drawing {
  return (zoom) => toSvg(band(path, colour, weight / zoom), zoom);
}

export function dashed(path: Path, colour: string = colours.red, weight = 1.6): Drawing {
  return (zoom) =>
    `<g stroke-dasharray="${(2.6 * weight) / zoom}">${toSvg(line(path, colour, weight), zoom)}</g>`;
}

/** The ink around a shape. Filling the shape afterwards hides its inner half, and any seam. */
export const rim = (path: Path): Drawing => line(path, colours.ink, 2 * OUTLINE);

/** An outlined shape. Several paths melt into one silhouette. */
export function shape(paths: Path | readonly Path[], colour: string): Drawing {
  const parts = [paths].flat();
  return [parts.map(rim), parts.map((path) => fill(path, colour))];
}

/** Digits and units, centred on a point. Words would tie the picture to one language. */
export function text(
  [x, y]: Point,
  value: string,
  size = 16,
  colour: string = colours.ink,
): Drawing {
  const escaped = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return () =>
    `<text x="${x}" y="${y + size * 0.36}" font-size="${size}" fill="${colour}" text-anchor="middle">${escaped}</text>`;
}

/** Puts something drawn around [0, 0] into the picture. */
export function place({ at, rotate = 0, scale = 1, mirror }: Placement, drawing: Drawing): Drawing {
  const transform = `translate(${at}) rotate(${rotate}) scale(${mirror ? -scale : scale},${scale})`;
  return (zoom) => `<g transform="${transform}">${toSvg(drawing, zoom * scale)}</g>`;
}

/** Shows only what lies inside the path. */
export function clip(path: Path, drawing: Drawing): Drawing {
  const id = `clip-${createHash('sha1').update(path).digest('hex')}`;
  return (zoom) =>
    `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${toSvg(drawing, zoom)}</g>`;
}
