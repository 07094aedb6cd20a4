import type { Layout } from '../feeds/header';
import type { Row } from '../feeds/table';

/** The columns that say whether a device can be counted on. */
export const STATUS_COLUMNS = [
  'c_etat_fonct',
  'c_etat',
  'c_etat_valid',
  'c_doublon',
  'c_dae_mobile',
] as const;

/** Every column that is read. The others, some of them personal, are never looked at. */
type Column =
  | (typeof STATUS_COLUMNS)[number]
  | 'c_gid'
  | 'gid'
  | 'c_lat_coor1'
  | 'c_long_coor1'
  | 'c_nom'
  | 'c_expt_rais'
  | 'c_adr_num'
  | 'c_adr_voie'
  | 'c_com_cp'
  | 'c_com_nom'
  | 'c_acc'
  | 'c_acc_lib'
  | 'c_acc_etg'
  | 'c_acc_complt'
  | 'c_dispo_horaires'
  | 'c_disp_complt';

export type GeodaeRow = Row<Column>;

export const GEODAE_LAYOUT: Layout<Column> = {
  name: "a Géo'DAE export",
  required: ['c_lat_coor1', 'c_long_coor1'],
};

/** The export writes `t` and `f`, older ones `1` and `0`, and spreadsheets whole words. */
const TRUE = new Set(['t', 'true', '1', 'oui', 'vrai', 'yes']);
const FALSE = new Set(['f', 'false', '0', 'non', 'faux', 'no']);

export function readBoolean(cell: string): boolean | undefined {
  const word = cell.toLowerCase();
  if (TRUE.has(word)) return true;
  return FALSE.has(word) ? false : undefined;
}
