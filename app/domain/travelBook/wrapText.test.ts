import fc from 'fast-check';

import {estimateTextWidth, wrapText} from './wrapText';

test('breaks between words', () => {
  expect(wrapText('one two one two', 4.5)).toEqual(['one two', 'one two']);
});

test('returns no line for blank text', () => {
  expect(wrapText(' \t ', 10)).toEqual([]);
});

test('breaks a word that is wider than a line', () => {
  expect(wrapText('aaaaaaa', 2)).toEqual(['aaa', 'aaa', 'a']);
});

test('breaks between ideographs', () => {
  expect(wrapText('京都大阪東京', 4)).toEqual(['京都大阪', '東京']);
});

test('does not start a line with closing punctuation', () => {
  expect(wrapText('京都大阪。東京', 4)).toEqual(['京都大', '阪。東京']);
});

test.each(['🇯🇵', '👩‍👩‍👧', '👍🏽', 'कि'])('does not break inside %s', grapheme => {
  expect(wrapText(grapheme.repeat(2), 1.5)).toEqual([grapheme, grapheme]);
});

test('keeps every character other than whitespace, in order', () => {
  const removeWhitespace = text => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 200}), text => {
      expect(removeWhitespace(wrapText(text, 12).join(''))).toBe(
        removeWhitespace(text),
      );
    }),
    {seed: 1},
  );
});

test('no line exceeds maxWidth', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 200}), text => {
      for (const line of wrapText(text, 12)) {
        expect(estimateTextWidth(line)).toBeLessThan(12.001);
      }
    }),
    {seed: 1},
  );
});
