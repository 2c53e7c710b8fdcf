import {readFileSync} from 'node:fs';

import embeddedFonts from '../../../../assets/fonts/embeddedFonts.json';

test.each([
  ['500', 'Manrope-Medium.ttf'],
  ['800', 'Manrope-ExtraBold.ttf'],
])('the embedded font of weight %s is %s in base64', (weight, fileName) => {
  expect(embeddedFonts[weight]).toBe(
    readFileSync(`assets/fonts/${fileName}`, 'base64'),
  );
});
