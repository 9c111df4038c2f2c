import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// Hermes has no global `crypto`, so nanoid takes its random bytes from expo-crypto.
export const createId: () => string = customRandom(urlAlphabet, ID_LENGTH, getRandomBytes);
