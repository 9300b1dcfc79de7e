import type { PoiType } from '@/lib/api/generated/types.gen';
import type { LatLon } from '@/lib/geo/geo-point';

/** `fraction` is the position along the path, from 0 to 1. */
export type SamplePoint = [fraction: number, type: PoiType, name: string, role?: 'stageEnd'];

export interface SampleTrek {
  /** Keys of route.toml. */
  facts: { slug: string } & Record<string, string | number | (string | number)[]>;
  origin: LatLon;
  /** Kilometres east and north of `origin` that the path passes near. */
  controlPointsKm: [number, number][];
  /** The track follows the path to its end and returns along it. */
  isOutAndBack: boolean;
  points: SamplePoint[];
}

/** Fictional treks with exact lines over the generated terrain. */
export const SAMPLE_TREKS: SampleTrek[] = [
  {
    facts: {
      slug: 'sample-marmot-circuit',
      name: 'Marmot Circuit',
      summary: 'A fictional loop from hut to hut, over grassy passes and past quiet lakes.',
      difficulty: 'hard',
      landscapes: ['mountains', 'lakes', 'glaciers'],
      best_months: [7, 8, 9],
    },
    origin: { lat: 46.5, lon: 8.3 },
    controlPointsKm: [
      [0, 0],
      [-3, 10],
      [4, 21],
      [15, 24],
      [25, 17],
      [24, 4],
      [12, -2],
      [0, 0],
    ],
    isOutAndBack: false,
    points: [
      [0, 'transport', 'Marmot Bridge'],
      [0.06, 'water', 'Mill Spring'],
      [0.12, 'camp', 'Alder Meadow'],
      [0.16, 'hut', 'Gentian Hut', 'stageEnd'],
      [0.22, 'viewpoint', 'Eagle Rock'],
      [0.27, 'water', 'Cold Spring'],
      [0.32, 'hut', 'Chamois Hut'],
      [0.35, 'camp', 'Juniper Flat'],
      [0.39, 'hut', 'Slate Tarn Refuge', 'stageEnd'],
      [0.45, 'water', 'Slate Brook'],
      [0.51, 'lodging', 'Old Mill Inn', 'stageEnd'],
      [0.515, 'shop', 'Old Mill Store'],
      [0.58, 'shelter', 'Shepherd’s Shelter'],
      [0.63, 'hut', 'Windgap Hut'],
      [0.68, 'hut', 'Crystal Hut', 'stageEnd'],
      [0.75, 'water', 'Three Fountains'],
      [0.8, 'lodging', 'High Pasture Farm'],
      [0.84, 'hut', 'Evening Star Hut', 'stageEnd'],
      [0.92, 'viewpoint', 'Last Lookout'],
    ],
  },
  {
    facts: {
      slug: 'sample-fern-valley-traverse',
      name: 'Fern Valley Traverse',
      summary: 'A fictional traverse through old forest, from one railway halt to the next.',
      difficulty: 'moderate',
      landscapes: ['forest', 'lakes'],
      best_months: [5, 6, 7, 8, 9, 10],
    },
    origin: { lat: 46.8, lon: 9.1 },
    controlPointsKm: [
      [0, 0],
      [10, 6],
      [21, 2],
      [32, 9],
      [44, 7],
    ],
    isOutAndBack: false,
    points: [
      [0, 'transport', 'Westwood Halt'],
      [0.12, 'water', 'Fern Spring'],
      [0.24, 'lodging', 'Woodcutter’s Inn', 'stageEnd'],
      [0.36, 'camp', 'Beech Clearing'],
      [0.5, 'hut', 'Owl Hut', 'stageEnd'],
      [0.58, 'viewpoint', 'Treetop View'],
      [0.66, 'water', 'Otter Brook'],
      [0.75, 'hut', 'Heron Hut', 'stageEnd'],
      [0.86, 'shelter', 'Forester’s Shelter'],
      [1, 'transport', 'Eastwood Halt'],
    ],
  },
  {
    facts: {
      slug: 'sample-cinder-peak',
      name: 'Cinder Peak and Back',
      summary: 'A fictional weekend: up to a hut by an old crater, and down the same way.',
      difficulty: 'easy',
      landscapes: ['volcanic', 'desert'],
      best_months: [4, 5, 6, 9, 10],
    },
    origin: { lat: 46.3, lon: 7.6 },
    controlPointsKm: [
      [0, 0],
      [3, 3],
      [4, 7],
    ],
    isOutAndBack: true,
    points: [
      [0, 'transport', 'Cinder Road'],
      [0.45, 'water', 'Basalt Spring'],
      [0.8, 'viewpoint', 'Crater Rim'],
      [1, 'hut', 'Cinder Hut', 'stageEnd'],
    ],
  },
];
