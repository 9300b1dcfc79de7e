import { test, type Page } from '@playwright/test';

import { computeActivityStats } from '@/lib/activity/activity-stats';
import { getDistanceM } from '@/lib/geo/geo-point';

import { getRouteId, openApp } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';

const POINTS_PER_DAY = 260;

/** Saves one day along a sample trek, walked more slowly uphill. */
async function saveActivity(page: Page, dayIndex: number, name: string) {
  const linePoints = await page.evaluate(
    async (routeId) =>
      (await window.hutline.stores.routes.getState().loadRoute(routeId)).line.points,
    await getRouteId(page, 'Marmot Circuit'),
  );
  const startedAt = new Date(Date.UTC(2026, 7, 30 + dayIndex, 6, 12));
  let time = startedAt.getTime();
  const points = linePoints
    .slice(dayIndex * POINTS_PER_DAY, (dayIndex + 1) * POINTS_PER_DAY)
    .map((point, index, dayPoints) => {
      const previous = dayPoints[index - 1] ?? point;
      time += Math.round(
        850 * getDistanceM(previous, point) + 6000 * Math.max(0, point.altM! - previous.altM!),
      );
      return { ...point, t: time, accM: 5, segmentIndex: 0 };
    });
  const data = {
    ...computeActivityStats(points),
    name,
    planId: null,
    startedAt: startedAt.toISOString(),
    endedAt: new Date(time).toISOString(),
    pointCount: points.length,
  };
  await page.evaluate(
    async (activity) => {
      const { tracks, records, services } = window.hutline.stores;
      const id = services.createId();
      await tracks.writePoints(id, activity.points);
      await records.activity.getState().save(id, activity.data);
    },
    { points, data },
  );
}

test('activities', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Activities' }).click();
  await captureScreen(page, 'activities-empty');

  const names = ['Day 1 to Gentian Hut', 'Day 2 to Slate Tarn Refuge', 'Day 3 to Old Mill Inn'];
  for (const [dayIndex, name] of names.entries()) await saveActivity(page, dayIndex, name);
  await captureScreen(page, 'activities', { isMain: true });

  await page.getByRole('button', { name: /Day 2/ }).click();
  await captureScreen(page, 'activity', { isMain: true });
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureScreen(page, 'activity-rename');
});
