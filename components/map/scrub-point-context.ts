import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '@/lib/map/viewport';

/** Carries the last scrubbed world coordinates from a chart to its map, on the UI thread. */
export const ScrubPointContext = createContext<SharedValue<Point | null> | undefined>(undefined);
