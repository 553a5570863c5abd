import { Platform } from 'react-native';

const address =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (Platform.OS === 'web' ? window.location.origin : undefined);
if (!address)
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your Crewlark server, and build again.');

/** Where the API, the booking form and the invoice pages are. In a browser, by default, where the app came from. */
export const serverUrl: string = address.replace(/\/+$/, '');
