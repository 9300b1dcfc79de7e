import type { AppStateMonitor } from '@/services/app-state-monitor';
import type { AppearanceOverride } from '@/services/appearance';
import type { BackendConnection } from '@/services/backend';
import type { Billing } from '@/services/billing';
import type { BundledCatalog } from '@/services/bundled-catalog';
import type { Dialogs } from '@/services/dialogs';
import type { FilePicker } from '@/services/file-picker';
import type { FileStore } from '@/services/file-store';
import type { Haptics } from '@/services/haptics';
import type { KeyValueStore } from '@/services/key-value-store';
import type { Links } from '@/services/links';
import type { LocationService } from '@/services/location';
import type { NetworkMonitor } from '@/services/network-monitor';
import type { Notifier } from '@/services/notifier';
import type { Sharing } from '@/services/sharing';
import type { TokenStore } from '@/services/token-store';
import type { WakeLock } from '@/services/wake-lock';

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
