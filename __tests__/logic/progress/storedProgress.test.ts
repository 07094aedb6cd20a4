import { createStorageStandIn } from '@/dev/standIns/storage';
import { FRESH_PROGRESS, withProfile } from '@/src/progress/progress';
import { createProgressWriter, readProgress } from '@/src/progress/storedProgress';
import versionOne from '../../fixtures/progress-v1.json';

function read(text) {
  const storage = createStorageStandIn();
  storage.items.set('maillon.progress', text);
  return readProgress(storage);
}

const storedXp = (storage) => JSON.parse(storage.items.get('maillon.progress')).profile.xp;

test('a record stored by release 1.0 opens whole', async () => {
  expect(await read(JSON.stringify(versionOne))).toMatchObject({ progress: versionOne });
});

test.each([
  '',
  'null',
  '[]',
  '{"version":1',
  '{"version":1}',
  JSON.stringify(withProfile(FRESH_PROGRESS, { xp: -5 })),
])('%j is damaged', async (text) => {
  expect(await read(text)).toEqual({ problem: 'damaged' });
});

test('a slow write does not land on top of a later one', async () => {
  const storage = createStorageStandIn();
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(setImmediate);
    await setItem(key, value);
  });
  const write = createProgressWriter(storage);
  await Promise.all([20, 50].map((xp) => write(withProfile(FRESH_PROGRESS, { xp }))));
  expect(storedXp(storage)).toBe(50);
});

test('a failed write does not block the next', async () => {
  const storage = createStorageStandIn();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  const write = createProgressWriter(storage);
  await Promise.allSettled([20, 50].map((xp) => write(withProfile(FRESH_PROGRESS, { xp }))));
  expect(storedXp(storage)).toBe(50);
});
