import { expect, it } from 'vitest';
import { parseRoadNumbers } from './road-number.ts';

it.each([
  ['E4', ['E4']],
  ['E 45', ['E45']],
  ['E 04', ['E4']],
  ['Väg E 18', ['E18']],
  ['Väg 56', ['56']],
  ['E 4;E 20', ['E4', 'E20']],
  ['E4.20', ['E4.20']],
  ['AB 669', ['669']],
  ['E 636', ['636']],
  ['Österleden', []],
  [undefined, []],
])('reads %s', (text, numbers) => {
  expect(parseRoadNumbers(text)).toEqual(numbers);
});
