import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { QueryClient } from '@tanstack/react-query';
import { deleteApp, getApps } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { CHATELET } from '@/dev/standIns/location';
import { createStorageStandIn } from '@/dev/standIns/storage';
import { searchAeds } from '@/src/defibrillators/search';
import { networkReader } from '@/src/defibrillators/tileReaders';
import { inTurn } from '@/src/defibrillators/tileSources';
import { createFirestoreCatalog } from '@/src/services/catalog';
import { aed, tilesOf } from '../support/aeds';

const PROJECT = { projectId: 'demo-maillon' };
const HOTEL = { status: 'found', partial: false, devices: [{ aed: { name: 'Hotel' } }] };

let environment;
let server;

beforeAll(async () => {
  // The SDK would log each failure.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    ...PROJECT,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.clearFirestore();
  // The crowd is out of range, and splits the hotel's tile.
  const crowd = Array.from({ length: 1000 }, (_, index) => aed(`Shop ${index}`, -4000));
  await environment.withSecurityRulesDisabled(async (admin) => {
    const firestore = admin.firestore();
    for (const [id, tile] of tilesOf([aed('Hotel', 100), ...crowd])) {
      await firestore.doc(`aedTiles/${id}`).set(tile);
    }
  });
});

afterEach(() => server?.close().closeAllConnections());

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

/** One launch of the app: a search through its real reader, which leaves its tiles in `storage`. */
async function search({
  from = CHATELET,
  firebase = PROJECT,
  address = environment.emulators.firestore,
  storage = createStorageStandIn(),
} = {}) {
  const catalog = createFirestoreCatalog({ firebase, emulator: address });
  const sources = { catalog, storage, memory: new QueryClient() };
  const result = await searchAeds(from, networkReader(sources));
  await inTurn(sources, async () => sources.memory.removeQueries());
  await Promise.all(
    getApps()
      .filter(({ name }) => name === '[DEFAULT]')
      .map(deleteApp),
  );
  return result;
}

/** Starts a server on this machine, to take Firestore's place. */
async function serve(onRequest) {
  server = createServer(onRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { host: '127.0.0.1', port: server.address().port };
}

const hangUp = (request) => request.socket.destroy();
const refuse = (_request, response) => response.writeHead(403).end('{}');
const staySilent = () => undefined;

test('the reader finds a published device in a split tile', async () => {
  expect(await search()).toMatchObject({ ...HOTEL, storedAt: undefined });
});

test('cells without a document hold no device', async () => {
  expect((await search({ from: { lat: 44.9, lon: 6.3 } })).status).toBe('none');
});

test('an unreachable catalog is not taken for an empty one', async () => {
  expect(await search({ address: await serve(hangUp) })).toEqual({ status: 'unreadable' });
});

test('an app built without Firebase settings finds the catalog unreadable', async () => {
  expect(await search({ firebase: {} })).toEqual({ status: 'unreadable' });
});

test.each([
  ['is unreachable', hangUp],
  ['refuses', refuse],
  ['never answers', staySilent],
])('when the catalog %s, the copy from the last search serves', async (_how, onRequest) => {
  const storage = createStorageStandIn();
  await search({ storage });
  const result = await search({ storage, address: await serve(onRequest) });
  expect(result).toMatchObject({ ...HOTEL, storedAt: expect.any(String) });
});

test('a request names a tile, and nothing in it gives the position', async () => {
  const sent = [];
  const address = await serve(async (request, response) => {
    sent.push({
      url: request.url,
      headers: request.headers,
      body: JSON.parse(await text(request)),
    });
    refuse(request, response);
  });
  await search({ address });
  expect(sent[0].body).toEqual({
    documents: ['projects/demo-maillon/databases/(default)/documents/aedTiles/488_23'],
  });
  expect(JSON.stringify(sent)).not.toMatch(/48\.85|2\.34/);
});
