import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

const DENIED = { code: 'permission-denied' };
const CLOSED = ['refreshes/aedTiles', 'users/alice', 'roles/alice', 'products/kit/reviews/1'];
const EVERY_DOCUMENT = ['aedTiles/488_23', 'products/kit', ...CLOSED];

let environment;

beforeAll(async () => {
  // The SDK would log each refusal.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-maillon',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (server) => {
    const firestore = server.firestore();
    for (const path of EVERY_DOCUMENT) await firestore.doc(path).set({ owner: 'alice' });
  });
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

describe.each([
  ['an anonymous client', () => environment.unauthenticatedContext()],
  ['a signed-in client', () => environment.authenticatedContext('alice')],
  [
    'a client with admin claims',
    () => environment.authenticatedContext('alice', { admin: true, role: 'admin', paid: true }),
  ],
])('%s', (_client, connect) => {
  let firestore;
  beforeAll(() => {
    firestore = connect().firestore();
  });

  test.each(['aedTiles/488_23', 'products/kit'])('may get %s', async (path) => {
    expect((await firestore.doc(path).get()).data()).toEqual({ owner: 'alice' });
  });

  test('may learn that a tile does not exist', async () => {
    expect((await firestore.doc('aedTiles/0_0').get()).exists).toBe(false);
  });

  test('may list products', async () => {
    expect((await firestore.collection('products').get()).size).toBe(1);
  });

  test.each(['aedTiles', 'refreshes', 'users'])('may not list %s', async (name) => {
    await expect(firestore.collection(name).limit(1).get()).rejects.toMatchObject(DENIED);
  });

  test('may not list tiles as a collection group', async () => {
    await expect(firestore.collectionGroup('aedTiles').get()).rejects.toMatchObject(DENIED);
  });

  test.each(CLOSED)('may not get %s', async (path) => {
    await expect(firestore.doc(path).get()).rejects.toMatchObject(DENIED);
  });

  test.each(['aedTiles/0_0', 'products/new', 'refreshes/products', 'users/bob', 'profiles/alice'])(
    'may not create %s',
    async (path) => {
      await expect(firestore.doc(path).set({ owner: 'alice' })).rejects.toMatchObject(DENIED);
    },
  );

  test.each(EVERY_DOCUMENT)('may not change %s', async (path) => {
    await expect(firestore.doc(path).update({ certified: true })).rejects.toMatchObject(DENIED);
  });

  test.each(EVERY_DOCUMENT)('may not delete %s', async (path) => {
    await expect(firestore.doc(path).delete()).rejects.toMatchObject(DENIED);
  });
});

test.each(['users/bob', 'roles/bob'])('a new user may not create their own %s', async (path) => {
  const firestore = environment.authenticatedContext('bob').firestore();
  await expect(firestore.doc(path).set({ role: 'admin' })).rejects.toMatchObject(DENIED);
});
