export interface ConnectionState {
  /** Whether the last sync reached the server, and the device has not lost its network since. */
  online: boolean;
  /** The server was reached, but answered the last sync with an error. */
  ailing: boolean;
  /** Whether the app is in front. In the background it sends, but does not listen. */
  inFront: boolean;
}
