import * as v from 'valibot';

import {JAPAN_DATA} from '../dev/testing/backupSamples';
import {snapshotSchema} from './snapshot';

const SNAPSHOT = {
  ...JAPAN_DATA,
  version: 1,
  createdAt: '2026-05-02T09:30:00.000Z',
};

function changeFirstRow(tableName, changes) {
  const [firstRow, ...otherRows] = SNAPSHOT[tableName];
  return {...SNAPSHOT, [tableName]: [{...firstRow, ...changes}, ...otherRows]};
}

test('a mark on an unknown place is valid', () => {
  const snapshot = changeFirstRow('placeMarks', {refId: 'ZZ'});

  expect(v.is(snapshotSchema, snapshot)).toBe(true);
});

test('an unknown locale becomes English', () => {
  const snapshot = {
    ...SNAPSHOT,
    settings: {...SNAPSHOT.settings, locale: 'sv'},
  };

  expect(v.parse(snapshotSchema, snapshot).settings.locale).toBe('en');
});

test.each([
  '../user.sqlite',
  '/etc/photo.jpg',
  'photos/..',
  'photos/../photo.jpg',
  'photos/nested/photo.jpg',
  'photos\\..\\photo.jpg',
  'photos/',
])('the photo path %s is invalid', localUri => {
  const snapshot = changeFirstRow('tripPhotos', {localUri});

  expect(v.is(snapshotSchema, snapshot)).toBe(false);
});

test.each([
  ['a second mark on one place', 'placeMarks', {refId: 'DE'}],
  ['a repeated site', 'unescoVisits', {siteId: 263}],
  ['a date that does not exist', 'unescoVisits', {visitedAt: '2026-02-30'}],
  ['a trip that ends before it starts', 'trips', {endDate: '2026-03-31'}],
  ['a trip name of 81 characters', 'trips', {name: 'a'.repeat(81)}],
  ['a place of a missing trip', 'tripPlaces', {tripId: 'missing'}],
  ['a photo of a missing trip', 'tripPhotos', {tripId: 'missing'}],
  ['a shared photo file', 'tripPhotos', {localUri: 'photos/portrait.jpg'}],
  ['a photo without a width', 'tripPhotos', {width: 0}],
  ['a blank wish title', 'wishItems', {title: ' '}],
  ['a timestamp that is not ISO 8601', 'wishItems', {createdAt: 'yesterday'}],
])('%s is invalid', (_description, tableName, changes) => {
  expect(v.is(snapshotSchema, changeFirstRow(tableName, changes))).toBe(false);
});
