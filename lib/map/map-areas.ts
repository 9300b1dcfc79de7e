import type { MapInsets } from '@/lib/map/viewport';

/** What lies over a full-screen map, in points. */
export interface MapOverlays {
  safeAreaTop: number;
  /** Includes the safe area. */
  topBarHeight: number;
  sheetHeight: number;
  hasBanner: boolean;
  hasOutlineLabel: boolean;
  hasSideButtons: boolean;
}

/** A fitted route has padding of its own, which may reach this far under a button. */
const PADDING_OVERLAP = 16;
const LEGEND_CLEARANCE = 8;
const OUTLINE_LABEL_CLEARANCE = 48;
const SIDE_BUTTONS_WIDTH = 44;
const CORNER_BUTTONS_WIDTH = 84;

/** Returns the visible part of the map, and the clear areas that a route can be fitted in. */
export function getMapAreas(overlays: MapOverlays): { insets: MapInsets; fitAreas: MapInsets[] } {
  const { safeAreaTop, topBarHeight, sheetHeight, hasBanner, hasSideButtons } = overlays;
  const top = Math.max(safeAreaTop, Math.round(topBarHeight) - PADDING_OVERLAP);
  const insets = { top, right: 0, bottom: sheetHeight, left: 0 };
  const bottom =
    sheetHeight + (overlays.hasOutlineLabel ? OUTLINE_LABEL_CLEARANCE : LEGEND_CLEARANCE);
  const underTopBar = { top, right: hasSideButtons ? SIDE_BUTTONS_WIDTH : 0, bottom, left: 0 };
  const betweenCornerButtons = {
    top: safeAreaTop - PADDING_OVERLAP / 2,
    right: CORNER_BUTTONS_WIDTH,
    bottom,
    left: CORNER_BUTTONS_WIDTH,
  };
  return { insets, fitAreas: hasBanner ? [underTopBar] : [underTopBar, betweenCornerButtons] };
}
