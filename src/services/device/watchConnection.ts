import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import type { ConnectionState } from '@/stores/connection';
import { serverUrl } from './serverUrl';

/** Keeps the store told of the network and of whether the app is in front. Returns how to stop. */
export function watchConnection(connection: StoreApi<ConnectionState>): () => void {
  // NetInfo's own probe would call Google. Our calls already show whether the server is there.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    connection.setState({ online: isConnected !== false }),
  );
  const noteAppState = (state: string): void => connection.setState({ inFront: state !== 'background' });
  noteAppState(AppState.currentState);
  const appState = AppState.addEventListener('change', noteAppState);
  return () => {
    stopNetwork();
    appState.remove();
  };
}
