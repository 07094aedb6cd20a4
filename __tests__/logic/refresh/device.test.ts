import { deviceFrom } from './feeds';

test('a row becomes a device, and its private columns are left behind', async () => {
  const row = { c_acc_etg: '2', c_acc_complt: 'Palier', c_acc_lib: 'f', tel1: '0199001234' };
  expect(await deviceFrom(row)).toStrictEqual({
    id: '1',
    lat: 48.8584,
    lon: 2.347,
    name: 'Mairie',
    address: '3 Rue Haute, Paris',
    floor: 2,
    access: 'Palier',
    restricted: true,
    hours: { kind: 'always' },
    indoor: true,
  });
});

test('the id is c_gid, not the line number', async () => {
  expect((await deviceFrom({ gid: '7', c_gid: '440' })).id).toBe('440');
});

test.each([
  ['Extérieur', false],
  ['EXTERIEUR', false],
  ['', true],
])('a device declared "%s" has indoor %s', async (c_acc, indoor) => {
  expect((await deviceFrom({ c_acc })).indoor).toBe(indoor);
});

test('entry is neither free nor restricted when the operator did not say', async () => {
  expect(await deviceFrom({ c_acc_lib: '' })).not.toHaveProperty('restricted');
});

describe('names', () => {
  test.each([
    ['DAE de la salle  des\nfêtes', 'Salle des fêtes'],
    ['DAE-École Jules Ferry', 'École Jules Ferry'],
    ['FRED PA-1 / RATP', 'RATP'],
    ['ZOLL AED PLUS réfectoire', 'Réfectoire'],
    ['Lycée Schiller', 'Lycée Schiller'],
    ['Paroisse - X21E370039', 'Paroisse'],
    ['MÃ©diathÃ¨que', 'Médiathèque'],
    ['CHÂTEAU', 'CHÂTEAU'],
    ['Piscine - 01 99 00 12 34', 'Piscine'],
    ['Mr Bricolage', 'Mr Bricolage'],
    ['Tennis, rue du Docteur Roux', 'Tennis, rue du Docteur Roux'],
  ])('%j is published as "%s"', async (c_nom, name) => {
    expect((await deviceFrom({ c_nom })).name).toBe(name);
  });

  test.each([
    'FRED PA-1 ENTIEREMENT AUTOMATIQUE',
    'Zoll® AED+ (DSA)',
    'MindrayC1A',
    'Défibrillateur entièrement automatique',
    'CLA235115067',
    'DAE',
    '',
  ])('"%s" gives way to the operator', async (c_nom) => {
    expect((await deviceFrom({ c_nom, c_expt_rais: 'Cinéma Lux' })).name).toBe('Cinéma Lux');
  });

  test('a serial without an operator gives way to the address', async () => {
    expect((await deviceFrom({ c_nom: '3355' })).name).toBe('3 Rue Haute, Paris');
  });

  test.each(['Monsieur Exemple', 'DAE MME EXEMPLE', 'Cabinet du Dr Exemple', 'Bureau M. Exemple'])(
    '"%s" names a person, and gives way to the address',
    async (c_nom) => {
      const device = await deviceFrom({ c_nom, c_expt_rais: 'Jean Exemple' });
      expect(device.name).toBe('3 Rue Haute, Paris');
    },
  );

  test('an operator who is a person is not named', async () => {
    const device = await deviceFrom({ c_nom: 'DAE', c_expt_rais: 'Madame Exemple' });
    expect(device.name).toBe('3 Rue Haute, Paris');
  });
});

describe('access', () => {
  test.each([
    ['22', '22 Avenue Foch', '22 Avenue Foch, Paris'],
    ['', '1 1 Rue Basse', '1 Rue Basse, Paris'],
    ['99999', 'Place de la Gare', 'Place de la Gare, Paris'],
    ['4', '', 'Paris'],
  ])('number "%s" and street "%s" read "%s"', async (c_adr_num, c_adr_voie, address) => {
    expect((await deviceFrom({ c_adr_num, c_adr_voie })).address).toBe(address);
  });

  test.each([
    ['rdc', 0],
    ['Rez de chaussée', 0],
    ['1er étage', 1],
    ['R+3', 3],
    ['-1', -1],
  ])('"%s" is floor %i', async (c_acc_etg, floor) => {
    expect((await deviceFrom({ c_acc_etg })).floor).toBe(floor);
  });

  test('a floor that is really a place joins the note', async () => {
    const device = await deviceFrom({ c_acc_etg: 'ACCUEIL', c_acc_complt: 'à gauche' });
    expect(device.access).toBe('ACCUEIL, à gauche');
  });

  test.each([
    'Loge - Tél. : 0199001234',
    'Loge /01 99 00 12 34 ou 06.39.98.12.34',
    'Loge (01-99-00-12-34)',
    'Loge01 99 00 12 .34',
    'Loge 01\u00a099\u00a000\u00a012\u00a034',
    'Loge +33 (0)1 99 00 12 34',
    'Loge +262 262 91 12 34',
    'Loge, andré.exemple@example.org',
  ])('the contact details are stripped from "%s"', async (c_acc_complt) => {
    expect((await deviceFrom({ c_acc_complt })).access).toBe('Loge');
  });

  test.each(['Ouvert 08.30-12.00 14.00-18.00', 'Depuis le 01/09/2026 08h', '<b>Hall</b>'])(
    'the note "%s" is left as it is',
    async (note) => {
      expect((await deviceFrom({ c_acc_complt: note })).access).toBe(note);
    },
  );
});
