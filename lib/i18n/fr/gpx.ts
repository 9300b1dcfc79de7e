import type { gpx as english } from '@/lib/i18n/en/gpx';

export const gpx: typeof english = {};
