import * as fc from 'fast-check';

import { geodae, readTiles, times } from './feeds';

const rows = [{ c_acc_complt: 'Hall; salle "A", à droite' }, { c_nom: 'École' }, {}];
const clean = geodae(rows);
const withCommas = rows.map((row) => ({ ...row, c_lat_coor1: '48,8584', c_long_coor1: '2,347' }));

test.each([
  ['commas', geodae(rows, { delimiter: ',' })],
  ['tabs', geodae(rows, { delimiter: '\t' })],
  ['CRLF and every cell quoted', `${geodae(rows, { newline: '\r\n', quotes: true })}\r\n`],
  ['CR', geodae(rows, { newline: '\r' })],
  ['mixed line ends', clean.replace('\n', '\r\n')],
  ['capitals in its header', clean.replace(/.*/, (header) => header.toUpperCase())],
  ['decimal commas', geodae(withCommas)],
  ['empty rows', `\n${clean.replaceAll('\n', '\n\n;;;\n')}\n\n`],
  ['a title', `Export du 10 mars, tous départements\n\n${geodae(withCommas)}`],
])('a file with %s reads like a clean one', async (_form, text) => {
  expect(await readTiles(text)).toEqual(await readTiles(clean));
});

test('where a download is cut into pieces makes no difference', async () => {
  const changes = times(900, () => ({ c_acc_complt: 'Salle "A";\nau fond' }));
  const text = geodae(changes, { newline: '\r\n', quotes: true });
  const whole = await readTiles(text);
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length), async (cut) => {
      expect(await readTiles(text.slice(0, cut), text.slice(cut))).toEqual(whole);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('an id and a position are enough, in any order', async () => {
  const { documents } = await readTiles('c_long_coor1;gid;c_lat_coor1\n2.3;9;48.8');
  expect(documents[0].data.items).toMatchObject([{ id: '9', lat: 48.8, name: 'Défibrillateur' }]);
});

test('the operator is told of a missing status column', async () => {
  const { remarks } = await readTiles(clean.replace('c_doublon', 'doublon'));
  expect(remarks).toEqual(['The file has no c_doublon column, so no row was dropped by it.']);
});

test.each([
  ['too few cells', '9;Stade;48.1;2.1'],
  ['too many cells', `9;${geodae([{}]).split('\n')[1]}`],
  ['a quote that is never closed', '9;"Stade;48.1;2.1'],
])('a row with %s loses only itself', async (_fault, badRow) => {
  const { tally } = await readTiles(clean.replace('\n', `\n${badRow}\n`));
  expect(tally).toEqual({ read: 4, kept: 3, dropped: { 'malformed row': 1 } });
});

test('a stray quote near the top of a long file loses only its row', async () => {
  const { tally } = await readTiles(geodae(times(2000)).replace('Mairie', '"Mairie'));
  expect(tally.kept).toBe(1999);
});

test.each([
  ['an empty file', ' \n', 'The feed is empty.'],
  ['a header alone', clean.split('\n')[0], 'it has no rows'],
  ['an error page', '<!DOCTYPE html><title>502</title>', 'HTML page'],
  ["a city's own file", 'Geo Point;nom_site\n43.5, 1.4;Stade', 'no column named c_lat_coor1'],
  ['a file without longitudes', clean.replace('c_long_coor1', 'x'), 'no column named c_long_coor1'],
  ['a file without ids', clean.replace('c_gid', 'x'), 'no column named c_gid'],
  ['a file cut off in a row', clean.slice(0, -30), 'cut off'],
  ['a file cut off in a quoted cell', clean.slice(0, clean.indexOf('droite')), 'cut off'],
  ['a file with no usable row', geodae([{ c_lat_coor1: '0' }]), 'outside France: 1'],
  ['a file full of stray quotes', clean + '\n"a"b'.repeat(200), 'stray quote'],
])('%s is refused, with the cause', async (_file, text, cause) => {
  await expect(readTiles(text)).rejects.toThrow(cause);
});
