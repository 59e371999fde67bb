export interface NetworkMonitor {
  /** Reads the operating system's connection state. Sends no request. */
  isOnline(): Promise<boolean>;
}
