import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** From random bytes, since browsers withhold `randomUUID` from pages that are not served securely. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
