import {getWishErrors, parseWishInput} from './wishes';

const INPUT = {title: 'Night train', note: '', countryIso2s: []};

test.each([
  ['', 'titleRequired'],
  [' \n', 'titleRequired'],
  ['🚂'.repeat(120), undefined],
  ['a'.repeat(121), 'titleTooLong'],
])('getWishErrors validates title %#', (title, expectedError) => {
  expect(getWishErrors({...INPUT, title}).title).toBe(expectedError);
});

test.each([
  [2000, undefined],
  [2001, 'noteTooLong'],
])(
  'getWishErrors validates a note of %i code points',
  (length, expectedError) => {
    expect(getWishErrors({...INPUT, note: '🚂'.repeat(length)}).note).toBe(
      expectedError,
    );
  },
);

test('parseWishInput stores a blank note as null', () => {
  expect(parseWishInput({...INPUT, note: '  '}).note).toBeNull();
});
