/** An imported 10 km trek with a 60-character name, no altitudes and no POIs. */
export const CUSTOM_ROUTE_FIXTURE = {
  id: '00000000-0000-4000-8000-000000000060',
  points: [46, 46.045, 46.09].map((lat) => ({
    lat,
    lon: 8,
    t: null,
    altM: null,
    accM: null,
    segmentIndex: 0,
  })),
  data: {
    name: 'Over the old mule track from the lower valley to the glacier',
    baseRouteId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    distanceKm: 10,
    ascentM: 0,
    descentM: 0,
    isLoop: false,
    pointCount: 3,
    profileM: [],
    pois: [],
    stageEndKms: [10],
  },
};
