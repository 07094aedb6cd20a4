import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';

export const MEGABYTE = 1_000_000;

export interface FeedLimits {
  /** Counted after unpacking. */
  maxBytes: number;
  /** How long a download may go without a byte. */
  stallSeconds: number;
  /** How long a whole download may take. */
  totalSeconds: number;
}

/** What the errors of Node's files, network, zlib and decoder mean to an operator. */
const CAUSES: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  ECONNRESET: 'The download was cut off.',
  UND_ERR_SOCKET: 'The download was cut off.',
  UND_ERR_RES_CONTENT_LENGTH_MISMATCH: 'The download was cut off.',
  Z_BUF_ERROR: 'The gzip file is cut off.',
  Z_DATA_ERROR: 'The gzip file is damaged.',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'The feed is not UTF-8 text, or is cut off inside a character. Export it as UTF-8.',
};

/** Streams a file or a download as text, without its BOM. A name ending in `.gz` is unpacked. */
export async function* openFeed(source: string, limits: FeedLimits): AsyncGenerator<string> {
  const download = new AbortController();
  const abortAfter = (seconds: number, cause: string): NodeJS.Timeout =>
    setTimeout(() => download.abort(new Error(`${cause} ${seconds} s.`)), seconds * 1000);
  const stall = abortAfter(limits.stallSeconds, 'The download stalled: nothing came for');
  const deadline = abortAfter(limits.totalSeconds, 'The download is too slow: it took over');

  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let size = 0;
    for await (const bytes of await openBytes(source, limits, download.signal)) {
      size += bytes.length;
      checkSize(size, limits);
      yield decoder.decode(bytes, { stream: true });
      stall.refresh();
    }
    yield decoder.decode();
  } catch (error) {
    throw explained(error as NodeJS.ErrnoException);
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
    download.abort();
  }
}

async function openBytes(
  source: string,
  limits: FeedLimits,
  signal: AbortSignal,
): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(source)) {
    checkSize((await stat(source)).size, limits);
    return unpacked(source, createReadStream(source));
  }
  const response = await fetch(source, { signal });
  if (response.status !== 200) {
    throw new Error(`The server answered ${response.status} instead of sending the feed.`);
  }
  checkSize(Number(response.headers.get('content-length')), limits);
  return unpacked(new URL(source).pathname, Readable.fromWeb(response.body as ReadableStream));
}

function unpacked(name: string, bytes: Readable): Readable {
  return name.endsWith('.gz') ? bytes.compose(createGunzip()) : bytes;
}

function checkSize(size: number, { maxBytes }: FeedLimits): void {
  if (size > maxBytes) {
    throw new Error(`The feed is larger than the limit of ${maxBytes / MEGABYTE} MB.`);
  }
}

function explained(error: NodeJS.ErrnoException): Error {
  // `fetch` says only "fetch failed" or "terminated", and keeps the reason in `cause`.
  const { code, message } = (error.cause ?? error) as NodeJS.ErrnoException;
  if (code === undefined) return new Error(message, { cause: error });
  return new Error(CAUSES[code] ?? `The feed can't be read: ${message || code}.`, { cause: error });
}
