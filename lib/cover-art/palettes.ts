import type { Landscape } from '@/lib/api/generated/types.gen';

export interface CoverPalette {
  sky: [top: string, horizon: string];
  sun: string;
  /** From the farthest ridge to the nearest. */
  ridges: [string, string, string, string];
}

function createPalette(
  sky: CoverPalette['sky'],
  ridges: CoverPalette['ridges'],
  sun = '#fff6dd',
): CoverPalette {
  return { sky, sun, ridges };
}

/** The seed selects one palette of a landscape. */
export const COVER_PALETTES: Record<Landscape, CoverPalette[]> = {
  mountains: [
    createPalette(['#a3c6d9', '#fbe7c6'], ['#93a5c0', '#66869e', '#41696f', '#234440']),
    createPalette(['#fbe9c0', '#f2b877'], ['#cf9a7c', '#9c7566', '#62584f', '#333a35']),
    createPalette(['#8fbfe0', '#e6f0e8'], ['#94a9bd', '#6d927f', '#4c7452', '#294832']),
    createPalette(['#f8dcb6', '#eda283'], ['#c99496', '#93768c', '#5b5873', '#2f3e4d']),
    createPalette(['#b9b0d6', '#fbcfb4'], ['#a98db3', '#76699b', '#4a4a79', '#272c4c']),
    createPalette(['#a9cfcb', '#fbd9bd'], ['#d09c94', '#8c8695', '#4f6a76', '#27434b']),
    createPalette(['#f3c9c4', '#fde6c8'], ['#b79cad', '#7f86a0', '#4d647b', '#263c4c']),
    createPalette(['#c5d6d8', '#f7e9c9'], ['#a8a49c', '#87886a', '#5e6847', '#333f2e']),
    createPalette(['#f6d08f', '#ea9168'], ['#bb7a73', '#865565', '#523a55', '#2a2438']),
    createPalette(['#97aed3', '#f6dccb'], ['#9a9cc0', '#667aa6', '#3d5680', '#1f3150']),
  ],
  lakes: [
    createPalette(['#b7d6e0', '#fbe8cc'], ['#8fb0c4', '#5b8ba0', '#366873', '#1f4546']),
    createPalette(['#d8c3d8', '#fdd5b4'], ['#a49cbf', '#6f7fa6', '#435c7e', '#22384d']),
  ],
  forest: [
    createPalette(['#b5d2d6', '#f6ead2'], ['#93aeb4', '#5f9088', '#3a6c5f', '#1d433b']),
    createPalette(['#d3e3cf', '#f3f0d2'], ['#a1b9a0', '#78997a', '#4f7350', '#2c4a31']),
    createPalette(['#f6e6bd', '#f3cd96'], ['#a9b58f', '#6f9578', '#416f5d', '#1f4540']),
  ],
  glaciers: [
    createPalette(['#7fb0d3', '#dcebf0'], ['#7f9dbd', '#6386a8', '#416587', '#223f5b']),
    createPalette(['#8f9fcd', '#f8d3c4'], ['#8e8fb8', '#6b77a3', '#465784', '#243258']),
  ],
  coast: [
    createPalette(['#fbe3b8', '#f5ac88'], ['#c79588', '#a56f5c', '#714a42', '#3b3033']),
    createPalette(['#9fcfdc', '#fcebcb'], ['#a9b2a0', '#84906d', '#566a4c', '#2f4437']),
  ],
  volcanic: [
    createPalette(['#f5dfbc', '#e9ad74'], ['#b97757', '#a25a3c', '#713c2e', '#392523']),
    createPalette(['#cbbccb', '#f6c19c'], ['#9a7478', '#9b6249', '#5d5940', '#2b2c27']),
  ],
  moorland: [
    createPalette(['#e6d3d5', '#f9dfb4'], ['#b5a0b2', '#a98a66', '#72704a', '#4d3a4b']),
    createPalette(['#c4d0d6', '#f3e7cf'], ['#a5a9b8', '#8f9472', '#86627f', '#4a3a52']),
    createPalette(['#b4cfdd', '#f8ebc9'], ['#97a9bd', '#c4a262', '#ac6b42', '#5f3d30']),
  ],
  desert: [
    createPalette(['#fbe6b9', '#f5b680'], ['#d98a62', '#dc9a5c', '#b96a3e', '#6f3727']),
    createPalette(['#a8d0d2', '#fde4bb'], ['#cf8f76', '#e0ab72', '#c27f4c', '#78452f']),
  ],
};
