import { createCatalogStandIn } from '@/dev/standIns/catalog';
import { CHATELET } from '@/dev/standIns/location';
import { buildTiles } from '@/functions/src/defibrillators/tiles';

const METRES_PER_DEGREE = 111_195;

export const ALWAYS = { kind: 'always' };
export const OFFICE_HOURS = {
  kind: 'weekly',
  periods: [{ days: [1, 2, 3, 4, 5], from: 9 * 60, to: 18 * 60 }],
};
export const SUNDAYS_ONLY = { kind: 'weekly', periods: [{ days: [7], from: 9 * 60, to: 12 * 60 }] };

export function northOfChatelet(metres) {
  return { lat: Number((CHATELET.lat + metres / METRES_PER_DEGREE).toFixed(6)), lon: CHATELET.lon };
}

/** A device `metres` north of Châtelet, indoors and always open unless `fields` say otherwise. */
export function aed(name, metres, fields = {}) {
  return {
    id: name,
    name,
    ...northOfChatelet(metres),
    address: '',
    access: '',
    hours: ALWAYS,
    indoor: true,
    ...fields,
  };
}

/** The documents that the server would publish, by id. */
export function tilesOf(devices) {
  const documents = buildTiles(devices, new Date('2027-01-04T03:00:00Z'));
  return new Map(documents.map(({ id, data }) => [id, data]));
}

export function catalogOf(devices) {
  const catalog = createCatalogStandIn();
  catalog.tiles = tilesOf(devices);
  return catalog;
}
