import { bandOf } from '../../src/domain/severity';

it.each([
  [1, 'mild'],
  [3, 'mild'],
  [4, 'moderate'],
  [6, 'moderate'],
  [7, 'severe'],
  [10, 'severe'],
])('severity %i is in the %s band', (severity, expected) => {
  expect(bandOf(severity)).toBe(expected);
});
