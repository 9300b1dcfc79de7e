export const SAMPLE_TILE_ATTRIBUTION = 'Sample terrain, not a real map';
export const SAMPLE_TILE_MAX_ZOOM = 16;
