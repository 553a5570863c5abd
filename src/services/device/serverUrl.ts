import { Platform } from 'react-native';

// Expo reads `.env` for every build, so the phones' address must never lead a web build to production.
const address =
  Platform.OS === 'web'
    ? process.env.EXPO_PUBLIC_WEB_SERVER_URL || window.location.origin
    : process.env.EXPO_PUBLIC_SERVER_URL;
if (!address)
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your Crewlark server, and build again.');

/** Where the API, the booking form and the invoice pages are. In a browser, by default, where the app came from. */
export const serverUrl: string = address.replace(/\/+$/, '');
