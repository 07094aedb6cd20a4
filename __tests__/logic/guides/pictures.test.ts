import { readdirSync, readFileSync } from 'node:fs';
import { ALL_GUIDES } from '@/src/guides/guides';
import { PICTURE_DESCRIPTIONS } from '@/src/pictures/descriptions';

const FOLDER = 'assets/illustrations';
const files = readdirSync(FOLDER).filter((name) => name.endsWith('.webp'));
const contents = files.map((name) => readFileSync(`${FOLDER}/${name}`));

test('the files are exactly the pictures that have a description', () => {
  expect(files.toSorted()).toEqual(
    Object.keys(PICTURE_DESCRIPTIONS)
      .map((id) => `${id}.webp`)
      .toSorted(),
  );
});

test('no two steps share a picture', () => {
  const used = ALL_GUIDES.flatMap(({ steps }) => steps.map(({ imageAsset }) => imageAsset));
  expect(used.filter((id, index) => used.indexOf(id) !== index)).toEqual([]);
});

test('no two files hold the same picture', () => {
  expect(new Set(contents.map((bytes) => bytes.toString('base64'))).size).toBe(files.length);
});

test('the pictures take at most 2.5 MB', () => {
  expect(Buffer.concat(contents).length).toBeLessThanOrEqual(2_500_000);
});
