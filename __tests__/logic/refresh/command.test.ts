import { runRefresh } from './command';

const SAMPLE = 'dev/feeds/defibrillators.csv';

test('a dry run prints each document as a line of JSON', () => {
  const { stdout } = runRefresh(['--aeds', SAMPLE, '--dry-run']);
  const lines = stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual({
    path: 'aedTiles/445_35',
    data: expect.objectContaining({ items: [expect.objectContaining({ lon: 3.5 })] }),
  });
});

test('a run ends with its counts on standard error', () => {
  const { stderr } = runRefresh(['--aeds', SAMPLE, '--dry-run']);
  expect(stderr).toMatch(/Defibrillators: 58 rows read, 58 kept, 0 dropped\.\n$/);
});

test('a wrong file fails the command, with the cause', () => {
  expect(runRefresh(['--products', SAMPLE, '--dry-run'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Products failed: This is not a Google Merchant feed'),
  });
});

test('without the emulator, a project found in the environment is not used', () => {
  const env = { FIRESTORE_EMULATOR_HOST: '', GCLOUD_PROJECT: 'demo-maillon' };
  expect(runRefresh(['--aeds', 'never-read.csv'], env)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Name the project to write to'),
  });
});

test('without a feed, the command explains its use', () => {
  expect(runRefresh([]).stderr).toContain('Usage: npm run refresh');
});
