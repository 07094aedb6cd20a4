import * as v from 'valibot';

import { AedSchema } from '@/src/defibrillators/aed';

import { deviceFrom } from './feeds';

/** The hours as the app gets them. */
async function hoursOf(c_dispo_horaires, c_disp_complt = '') {
  return v.parse(AedSchema, await deviceFrom({ c_dispo_horaires, c_disp_complt })).hours;
}

test.each(['Mo-Su off', 'OFF', 'Mo-Su off; PH off', 'MO-SU OFF', ''])(
  '"%s" means that the hours were not given',
  async (text) => {
    expect(await hoursOf(text)).toEqual({ kind: 'notGiven' });
  },
);

test.each(['24/7', 'Mo-Su 00:00-23:59', 'Mo-Su 00:00-23:59; PH 00:00-23:59'])(
  '"%s" is always open',
  async (text) => {
    expect(await hoursOf(text)).toEqual({ kind: 'always' });
  },
);

test.each(['Mo-Fr 09:00-12:00,14:00-18:00', 'mo-fr 9:00-12:00, 14:00-18:00'])(
  '"%s" is two periods on five days',
  async (text) => {
    expect(await hoursOf(text)).toEqual({
      kind: 'weekly',
      periods: [
        { days: [1, 2, 3, 4, 5], from: 540, to: 720 },
        { days: [1, 2, 3, 4, 5], from: 840, to: 1080 },
      ],
    });
  },
);

test('a Sunday night goes on into Monday', async () => {
  expect((await hoursOf('Su 20:00-02:00')).periods).toEqual([
    { days: [1], from: 0, to: 120 },
    { days: [7], from: 1200, to: 1440 },
  ]);
});

test.each(['24/7; PH off', 'Mo-Sa 09:00-18:00; Su,PH off'])(
  '"%s" is closed on public holidays',
  async (text) => {
    expect((await hoursOf(text)).holidays).toEqual([]);
  },
);

test('public holidays can have their own hours', async () => {
  const { holidays } = await hoursOf('Mo-Su 08:00-20:00; PH 09:00-12:00');
  expect(holidays).toEqual([{ from: 540, to: 720 }]);
});

test('a closure over New Year is two seasons', async () => {
  expect((await hoursOf('Mo-Fr 08:00-18:00; Dec 20-Jan 20 off')).seasons).toEqual([
    { first: '12-20', last: '12-31', spans: [] },
    { first: '01-01', last: '01-20', spans: [] },
  ]);
});

test('a place that opens only in summer has given its hours', async () => {
  expect(await hoursOf('Mo-Su off; Jul 01-Aug 31 09:00-18:00')).toEqual({
    kind: 'weekly',
    periods: [],
    seasons: [{ first: '07-01', last: '08-31', spans: [{ from: 540, to: 1080 }] }],
  });
});

test.each([
  'Selon les matchs',
  'Mo-Fr 25:00-99:00',
  'sunrise-sunset',
  'week 02-52/2 Mo 08:00-17:00',
  'Sa[1] 09:00-12:00',
  'Mo-Fr 09:00-12:00 "sur rendez-vous"',
  'Jul 01-Aug 31 09:00-18:00; Mo off',
])('"%s" does not fit the weekly form, and stays text', async (text) => {
  expect(await hoursOf(text)).toEqual({ kind: 'text', text });
});

test('a remark stands in for hours that were not given', async () => {
  expect(await hoursOf('Mo-Su off', 'L au V 8h/17h')).toEqual({
    kind: 'text',
    text: 'L au V 8h/17h',
  });
});

test('a remark goes along with hours that were given', async () => {
  expect(await hoursOf('24/7', 'Sonner')).toEqual({ kind: 'always', note: 'Sonner' });
});
