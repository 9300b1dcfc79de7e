import type { LocationFix } from '@/lib/navigation/location-fix';

export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

/** Text of the ongoing notification of Android's foreground service. */
export interface TrackingNotification {
  title: string;
  body: string;
}

/** Batches may arrive late, twice or out of order. */
export type FixBatchHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the platform still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Sets the one receiver of the fixes that `startTracking` produces. */
  setTrackingHandler(handler: FixBatchHandler): void;
  /** Starts updates that continue in the background. Must be called in the foreground. */
  startTracking(notification: TrackingNotification): Promise<void>;
  /** Does nothing when tracking is already stopped. */
  stopTracking(): Promise<void>;
  /**
   * Foreground updates for display only: on iOS their altitude datum differs from that of tracked
   * fixes. Resolves to the function that unsubscribes.
   */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
}
