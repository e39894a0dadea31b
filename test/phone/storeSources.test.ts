import { getRandomBytes } from 'expo-crypto';
import { storeSources } from '../../src/services/storeSources';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.fn() }));

/** Generates an id from random bytes whose value at each index is `getByte(index)`. */
function generateId(getByte: (index: number) => number): string {
  jest
    .mocked(getRandomBytes)
    .mockImplementation((length) => Uint8Array.from({ length }, (_, index) => getByte(index)));
  return storeSources.newId();
}

const generateIdPerByteValue = () =>
  Array.from({ length: 256 }, (_, byte) => generateId(() => byte));

it('generates 21 URL-safe characters for every byte value', () => {
  for (const id of generateIdPerByteValue()) expect(id).toMatch(/^[\w-]{21}$/);
});

it('derives each character from its own random byte', () => {
  expect(new Set(generateId((index) => index)).size).toBe(21);
});

it('maps the 256 byte values evenly onto 64 characters', () => {
  const ids = generateIdPerByteValue();
  const occurrenceCounts = [...new Set(ids)].map(
    (id) => ids.filter((other) => other === id).length,
  );
  expect(occurrenceCounts).toEqual(Array(64).fill(4));
});
