/** Firestore refuses a larger document. */
export const MAX_DOCUMENT_BYTES = 1024 * 1024;

const MAP_OVERHEAD = 32;

/** A value's size in bytes as Firestore counts it. */
export function storedSize(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value === 'number') return 8;
  if (typeof value !== 'object' || value === null) return 1;
  if (Array.isArray(value)) return value.reduce((sum, item) => sum + storedSize(item), 0);
  return MAP_OVERHEAD + storedSize(Object.keys(value)) + storedSize(Object.values(value));
}
