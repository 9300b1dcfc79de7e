import type { Device } from '@/__tests__/support/device';
import { buildId, getRoutePosition } from '@/__tests__/support/route-factories';
import type { ActivityData, TrackPoint } from '@/lib/api/generated/types.gen';

export const ACTIVITY_ID = buildId(7);

export function buildActivityData(overrides: Partial<ActivityData> = {}): ActivityData {
  return {
    planId: null,
    name: 'Morning walk',
    startedAt: '2026-08-09T06:00:00.000Z',
    endedAt: '2026-08-09T12:00:00.000Z',
    distanceKm: 16.5,
    movingSec: 18_000,
    ascentM: 900,
    pointCount: 0,
    ...overrides,
  };
}

/** Saves a one-hour walk of 4 km with its track. */
export async function saveOneHourActivity(
  { stores }: Device,
  overrides: Partial<ActivityData> = {},
  id = ACTIVITY_ID,
) {
  const startedAt = '2027-08-09T08:00:00.000Z';
  const points = [0, 1, 2, 3, 4].map((km): TrackPoint => ({
    ...getRoutePosition(km),
    t: Date.parse(startedAt) + km * 900_000,
    altM: 1000 + 250 * km,
    accM: 5,
    segmentIndex: 0,
  }));
  await stores.tracks.writePoints(id, points);
  await stores.records.activity.getState().save(
    id,
    buildActivityData({
      startedAt,
      endedAt: '2027-08-09T09:00:00.000Z',
      distanceKm: 4,
      movingSec: 3600,
      ascentM: 1000,
      pointCount: points.length,
      ...overrides,
    }),
  );
}
