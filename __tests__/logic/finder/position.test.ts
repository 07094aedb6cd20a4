import { fixToShow, positionOf } from '@/src/location/position';
import { northOfChatelet } from '../../support/aeds';

const fix = ({ metres = 0, accuracy = 10, second = 0 }) => ({
  ...northOfChatelet(metres),
  accuracy,
  takenAt: second * 1000,
});

test.each([
  ['30 m further', { metres: 30, second: 1 }],
  ['much sharper', { accuracy: 4, second: 1 }],
  ['20 s newer', { second: 20 }],
])('a report that is %s replaces the fix shown', (_how, report) => {
  expect(fixToShow(fix({}), fix(report))).toEqual(fix(report));
});

test.each([
  ['only 10 m further', { metres: 10, second: 1 }],
  ['older', { metres: 500, second: -60 }],
])('a report that is %s is ignored', (_how, report) => {
  expect(fixToShow(fix({}), fix(report))).toEqual(fix({}));
});

test('a fix of unknown accuracy counts as approximate', () => {
  expect(positionOf('locating', fix({ accuracy: null }), 0).approximate).toBe(true);
});

test('a fix from an hour ago is no position at all', () => {
  expect(positionOf('locating', fix({}), 3_600_000)).toEqual({ status: 'locating' });
});

test('a fix is not used once the permission is withdrawn', () => {
  expect(positionOf('denied', fix({}), 0)).toEqual({ status: 'denied' });
});
