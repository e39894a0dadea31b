import { getRandomBytes } from 'expo-crypto';
import type { StoreSources } from '../data/JournalStore';

// 64 characters, so that every one is equally likely from a random byte.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';
const ID_LENGTH = 21;

export const storeSources: StoreSources = {
  now: () => Date.now(),
  newId: () =>
    Array.from(getRandomBytes(ID_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join(''),
};
