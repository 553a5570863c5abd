import { Platform } from 'react-native';

// Expo reads `.env` for every bundle, and for some lets it win over the shell. So the phones' address, which is
// production's, means nothing to a browser, and a server that replaces it has a name of its own.
const address =
  process.env.EXPO_PUBLIC_SERVER_OVERRIDE ||
  (Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_SERVER_URL);
if (!address)
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your Crewlark server, and build again.');

/** Where the API, the booking form and the invoice pages are. In a browser, by default, where the app came from. */
export const serverUrl: string = address.replace(/\/+$/, '');
