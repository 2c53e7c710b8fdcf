import {createI18n} from '../../i18n/createI18n';
import {formatByteCount} from './formatByteCount';

test.each([
  [1, '1 kB'],
  [999_001, '1 MB'],
  [12_345_678, '12.3 MB'],
  [999_960_000, '1 GB'],
  [2_147_483_648, '2.15 GB'],
])('formatByteCount formats %d as %s', (byteCount, expectedText) => {
  expect(formatByteCount(createI18n('en').t, byteCount)).toBe(expectedText);
});
