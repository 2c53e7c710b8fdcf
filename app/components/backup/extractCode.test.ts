import {extractCode} from './extractCode';

test.each([
  ['048 170', '048170'],
  ['Your code is 048170. It expires in 10 minutes.', '048170'],
  ['٠٤٨١٧٩', '048179'],
  ['०४८१७९', '048179'],
  ['０４８１７９', '048179'],
  ['abc', ''],
])('extractCode reads %s as "%s"', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
