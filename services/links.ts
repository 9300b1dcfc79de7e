export interface Links {
  /** Opens a web page in the in-app browser. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the device's location switch. iOS has no link to it, and opens the app's page. */
  openLocationSettings(): Promise<void>;
  /** Opens the store's subscription management. */
  openSubscriptions(): Promise<void>;
}
