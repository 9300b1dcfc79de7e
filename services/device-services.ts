import type { AppStateMonitor } from './app-state-monitor';
import type { AppearanceOverride } from './appearance';
import type { BackendConnection } from './backend';
import type { Billing } from './billing';
import type { BundledCatalog } from './bundled-catalog';
import type { Dialogs } from './dialogs';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { Links } from './links';
import type { LocationService } from './location';
import type { NetworkMonitor } from './network-monitor';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';
import type { TokenStore } from './token-store';
import type { WakeLock } from './wake-lock';

/** Everything that differs between a phone, the browser preview and a test. */
export interface DeviceServices {
  appearance: AppearanceOverride;
  appState: AppStateMonitor;
  backend: BackendConnection;
  billing: Billing;
  bundledCatalog: BundledCatalog;
  dialogs: Dialogs;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  location: LocationService;
  network: NetworkMonitor;
  notifier: Notifier;
  sharing: Sharing;
  tokenStore: TokenStore;
  wakeLock: WakeLock;
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns the device's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
}
