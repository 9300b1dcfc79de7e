export interface Links {
  /** Opens a web page in the in-app browser. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens the store's subscription management. */
  openSubscriptions(): Promise<void>;
}
