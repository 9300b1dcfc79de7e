export interface LocationFix {
  /** Epoch milliseconds from the location provider, which may disagree with the device clock. */
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  /** Horizontal accuracy radius. */
  accM: number;
}
