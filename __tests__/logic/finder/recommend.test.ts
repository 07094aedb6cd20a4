import { rankDevices, recommend } from '@/src/defibrillators/recommend';
import { aed, OFFICE_HOURS } from '../../support/aeds';

const NIGHT = new Date('2027-01-07T23:30');
const NOT_GIVEN = { kind: 'notGiven' };

const KINDS = {
  open: {},
  closed: { hours: OFFICE_HOURS },
  closedOutdoors: { hours: OFFICE_HOURS, indoor: false },
  unknown: { hours: NOT_GIVEN },
  inWords: { hours: { kind: 'text', text: 'Selon les spectacles' } },
  outdoors: { hours: NOT_GIVEN, indoor: false },
};

/** The answer and the surer device, among devices of these kinds, nearest first. */
function chosenAmong(...kinds) {
  const devices = kinds.map((kind) => ({ aed: aed(kind, 0, KINDS[kind]), metres: 0 }));
  const { answer, surer } = recommend(rankDevices(devices, NIGHT));
  return [answer?.aed.name, surer?.aed.name];
}

test('a closed device is passed over, and an open answer stands alone', () => {
  expect(chosenAmong('closed', 'open', 'outdoors')).toEqual(['open', undefined]);
});

test.each(['unknown', 'inWords'])(
  'an answer whose hours are %s comes with the nearest open one',
  (kind) => {
    expect(chosenAmong(kind, 'closed', 'open', 'outdoors')).toEqual([kind, 'open']);
  },
);

test('a device outdoors serves as the surer one', () => {
  expect(chosenAmong('unknown', 'outdoors', 'open')).toEqual(['unknown', 'outdoors']);
});

test('an open device is surer than one outdoors in a closed place', () => {
  expect(chosenAmong('unknown', 'closedOutdoors', 'open')).toEqual(['unknown', 'open']);
});

test('when all are closed, the nearest comes with the nearest outdoors', () => {
  expect(chosenAmong('closed', 'closedOutdoors')).toEqual(['closed', 'closedOutdoors']);
});
