export interface ConnectionState {
  /** Whether the server answered last time, and the device has not lost its network since. */
  online: boolean;
  /** Whether the app is in front. In the background it sends, but does not listen. */
  inFront: boolean;
}
