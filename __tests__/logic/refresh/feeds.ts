import { Readable } from 'node:stream';
import Papa from 'papaparse';

import { readDefibrillators } from '@/functions/src/defibrillators/readDefibrillators';
import { readProducts } from '@/functions/src/products/readProducts';

export const now = new Date('2027-03-10T03:30:00Z');

export const times = (count, make = (_index) => ({})) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A Géo'DAE export with one sound row for each set of changes. */
export const geodae = (changes, format = {}) =>
  Papa.unparse(
    changes.map((change, index) => ({
      c_gid: index + 1,
      c_nom: 'Mairie',
      c_lat_coor1: '48.8584',
      c_long_coor1: '2.347',
      c_adr_num: '3',
      c_adr_voie: 'Rue Haute',
      c_com_cp: '75001',
      c_com_nom: 'Paris',
      c_acc: 'Intérieur',
      c_acc_lib: 't',
      c_acc_etg: '',
      c_acc_complt: '',
      c_expt_rais: '',
      c_dispo_horaires: '24/7',
      c_disp_complt: '',
      c_etat_fonct: 'En fonctionnement',
      c_etat: 'Actif',
      c_etat_valid: 'validées',
      c_doublon: 'f',
      c_dae_mobile: 'f',
      ...change,
    })),
    { delimiter: ';', newline: '\n', ...format },
  );

/** A tab-separated Merchant feed with one sound item for each set of changes. */
export const merchant = (changes, format = {}) =>
  Papa.unparse(
    changes.map((change, index) => ({
      id: `P${index + 1}`,
      title: 'Trousse de secours',
      description: 'Pour la maison, la voiture',
      link: 'https://shop.example/trousse',
      image_link: 'https://shop.example/trousse.jpg',
      price: '24.90 EUR',
      availability: 'in_stock',
      custom_label_0: '',
      ...change,
    })),
    { delimiter: '\t', newline: '\n', ...format },
  );

export const readTiles = (...pieces) => readDefibrillators(Readable.from(pieces), now);
export const readShop = (text) => readProducts(Readable.from([text]), now);

export async function deviceFrom(change) {
  const { documents } = await readTiles(geodae([change]));
  return documents[0].data.items[0];
}

export async function productFrom(change) {
  const { documents } = await readShop(merchant([change]));
  return documents[0].data;
}
