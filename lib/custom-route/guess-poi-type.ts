import type { PoiType } from '@/lib/api/generated/types.gen';
import { normalizeText } from '@/lib/catalog/search-text';
import type { GpxWaypoint } from '@/lib/gpx/gpx-types';

/** A viewpoint promises no bed, water or food, which makes it the safe type for the unknown. */
const DEFAULT_POI_TYPE: PoiType = 'viewpoint';

const EMERGENCY_ONLY_PATTERN = /^emergency (use|shelter)/i;

/**
 * Matched against lower-case text without accents. The first match wins, so "Hut turnoff" and
 * "No water" promise nothing, "Emergency hut" is a shelter and "Hut tent platforms" is a camp.
 */
const TYPE_PATTERNS: [PoiType, RegExp][] = [
  ['viewpoint', /\b(no|not|non|kein) (camp|water|drink|potab|trinkwasser)|\b(ruine?s?|sauna)\b/],
  ['viewpoint', /\b(junction|turn ?off|bifurcation|abzweig\w*|bivio)\b|^(toilets?|latrine|wc)\b/],
  ['water', /\b(drinking water|water (source|tank|tap|point)|potable|potabile|trinkwasser)\b/],
  ['transport', /\b(bus|parking|car ?park|parkplatz|ferry|shuttle|navette)\b/],
  ['camp', /\b(camp(s|ing|site|ground|eggio)?|acampada|tents?|bivouac|zeltplatz|campingplatz)\b/],
  ['shelter', /\b(shelter|emergency|bothy|lean-to|abri|bivacco|biwak\w*|rastskydd|vindskydd)\b/],
  ['hut', /\b(hut|cabin|refuge|refugio?|rifugio|cabane|capanna|koca)\b|(hutte|stugan?|hytt[ae])\b/],
  ['lodging', /\b(lodging|accommodation|lodge|[hm]otel|hostel|inn|b&b|guest ?house|bunkhouse)\b/],
  ['lodging', /\b(gite|auberge|albergo|albergue|pension|gasthof|gasthaus|fjallstation)\b/],
  ['shop', /\b(shop|shopping|store|supermar\w+|grocery|resupply|bakery|epicerie|boulangerie)\b/],
  [
    'transport',
    /\b(transport\w*|train|railway|halt|airport|cable car|gare|bahnhof|telepherique)\b/,
  ],
  ['water', /^(water|source|eau|wasser|acqua|agua)\b|\b(spring$|fountain|fontaine|fuente|quelle)/],
  ['viewpoint', /\b(viewpoint|scenic|summit|peak|mountain|lookout)\b/],
];

/** The category that the file's author chose outranks the name, and the name outranks the icon. */
export function guessPoiType(waypoint: GpxWaypoint): PoiType {
  if (EMERGENCY_ONLY_PATTERN.test(waypoint.description ?? '')) return 'shelter';
  for (const text of [waypoint.type, waypoint.name, waypoint.symbol]) {
    const normalizedText = normalizeText(text ?? '').replace(/_/g, ' ');
    const match = TYPE_PATTERNS.find(([, pattern]) => pattern.test(normalizedText));
    if (match) return match[0];
  }
  return DEFAULT_POI_TYPE;
}
