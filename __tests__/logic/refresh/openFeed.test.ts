import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { openFeed } from '@/functions/src/feeds/openFeed';

import { setUpFeedServer } from './feedServer';

const serve = setUpFeedServer();
const folder = mkdtempSync(join(tmpdir(), 'maillon-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

const read = (source, limits = {}) =>
  text(openFeed(source, { maxBytes: 1_000_000, stallSeconds: 60, totalSeconds: 60, ...limits }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test('a BOM is removed', async () => {
  expect(await read(file('bom.csv', '\ufeffÉcole'))).toBe('École');
});

test('a .gz file is unpacked', async () => {
  expect(await read(file('feed.csv.gz', gzipSync('École')))).toBe('École');
});

test('a redirect is followed', async () => {
  const location = serve((response) => response.end('École'));
  expect(await read(serve((response) => response.writeHead(302, { location }).end()))).toBe(
    'École',
  );
});

test.each([
  ['latin1.csv', 'not UTF-8', Buffer.from('École', 'latin1')],
  ['cut.csv.gz', 'cut off', gzipSync('École').subarray(0, 15)],
  ['large.csv', 'limit of 1 MB', Buffer.alloc(1_000_001)],
  ['large-unpacked.csv.gz', 'limit of 1 MB', gzipSync(Buffer.alloc(5_000_000))],
])('%s is refused as "%s"', async (name, cause, content) => {
  await expect(read(file(name, content))).rejects.toThrow(cause);
});

test('a missing file is named as the cause', async () => {
  await expect(read(join(folder, 'missing.csv'))).rejects.toThrow('no such file');
});

test('an error status is named as the cause', async () => {
  const address = serve((response) => response.writeHead(503).end('Back soon'));
  await expect(read(address)).rejects.toThrow('answered 503');
});

test('a download that ends early is refused', async () => {
  const address = serve((response) => {
    response.writeHead(200, { 'content-length': 500 }).write('a;b\n', () => response.destroy());
  });
  await expect(read(address)).rejects.toThrow('cut off');
});

test('a download announced as too large is refused before it arrives', async () => {
  const address = serve((response) =>
    response.writeHead(200, { 'content-length': 9e9 }).write('a'),
  );
  await expect(read(address)).rejects.toThrow('limit of 1 MB');
});

test.each([
  ['never answers', () => {}],
  ['goes silent', (response) => response.write('a;b\n')],
])('a server that %s is given up as stalled', async (_fault, handler) => {
  await expect(read(serve(handler), { stallSeconds: 0.2 })).rejects.toThrow('stalled');
});

test('a download that trickles on is given up as too slow', async () => {
  const address = serve((response) => {
    const drip = setInterval(() => response.write('a'), 10);
    response.on('close', () => clearInterval(drip));
  });
  await expect(read(address, { totalSeconds: 0.2 })).rejects.toThrow('too slow');
});
