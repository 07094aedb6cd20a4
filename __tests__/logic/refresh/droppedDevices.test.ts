import { geodae, readTiles, times } from './feeds';

const tallyOf = async (changes) => (await readTiles(geodae(changes))).tally;
const atOnePoint = (count) =>
  times(count, (index) => ({ c_lat_coor1: '48.8772', c_com_cp: `7501${index}` }));

test.each([
  [{ c_etat_fonct: 'Hors service' }, 'out of service'],
  [{ c_etat_fonct: 'ABSENT MOMENTANÉMENT' }, 'out of service'],
  [{ c_etat_fonct: 'Supprimé définitivement' }, 'out of service'],
  [{ c_etat: 'A supprimer' }, 'marked for deletion'],
  [{ c_etat_valid: 'mises en doute' }, 'marked as doubtful'],
  [{ c_doublon: 't' }, 'duplicate'],
  [{ c_doublon: '1' }, 'duplicate'],
  [{ c_dae_mobile: 'VRAI' }, 'mobile'],
  [{ c_lat_coor1: '0', c_long_coor1: '0' }, 'outside France'],
  [{ c_lat_coor1: '2.347', c_long_coor1: '48.8584' }, 'outside France'],
  [{ c_lat_coor1: '43482.4' }, 'outside France'],
  [{ c_long_coor1: '' }, 'no position'],
  [{ c_lat_coor1: '48.85 N' }, 'no position'],
  [{ c_gid: '' }, 'no usable id'],
  [{ c_gid: '1' }, 'repeated id'],
])('a row with %j is dropped as "%s"', async (change, reason) => {
  expect(await tallyOf([{}, change])).toEqual({ read: 2, kept: 1, dropped: { [reason]: 1 } });
});

test.each([
  { c_etat_fonct: 'Inconnu' },
  { c_etat_fonct: 'EN FONCTIONNEMENT' },
  { c_etat: '' },
  { c_etat_valid: 'en attente de validation' },
  { c_doublon: '' },
])('a row with %j is kept', async (change) => {
  expect((await tallyOf([change])).kept).toBe(1);
});

test.each([
  ['Ajaccio', '41.92', '8.74'],
  ['Réunion', '-20.88', '55.45'],
  ['Guadeloupe', '16.24', '-61.53'],
  ['Tahiti', '-17.54', '-149.57'],
  ['Wallis', '-13.28', '-176.17'],
])('%s is in France', async (_place, c_lat_coor1, c_long_coor1) => {
  expect((await tallyOf([{ c_lat_coor1, c_long_coor1 }])).kept).toBe(1);
});

test('devices on a point with five postcodes are dropped', async () => {
  expect((await tallyOf([{}, ...atOnePoint(5)])).dropped).toEqual({ 'false geocoded point': 5 });
});

test('devices on a point with four postcodes are kept', async () => {
  expect((await tallyOf([...atOnePoint(4), ...atOnePoint(4)])).kept).toBe(8);
});

test('the postcode of a dropped row still counts against its point', async () => {
  const [first, ...others] = atOnePoint(5);
  const { dropped } = await tallyOf([{}, { ...first, c_dae_mobile: 't' }, ...others]);
  expect(dropped).toEqual({ mobile: 1, 'false geocoded point': 4 });
});
