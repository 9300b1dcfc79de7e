import { fireEvent, screen } from 'expo-router/testing-library';

import { ACTIVITY_ID, saveOneHourActivity } from '@/__tests__/support/activity-factories';
import { createDevice } from '@/__tests__/support/device';
import { renderApp, restartApp } from '@/__tests__/support/render-app';
import { buildId } from '@/__tests__/support/route-factories';
import { getNativeRole, pressButton } from '@/__tests__/support/screen-actions';

async function renderWithActivity(url: string, overrides = {}) {
  const device = await createDevice();
  await saveOneHourActivity(device, overrides);
  return renderApp(url, device);
}

describe('activities list', () => {
  it('leads to Navigate when it is empty', async () => {
    await renderApp('/activities');
    await pressButton('Record a hike');
    expect(
      await screen.findByRole(getNativeRole('tab'), { name: 'Navigate', selected: true }),
    ).toBeOnTheScreen();
  });

  it('totals the distance of all activities', async () => {
    const device = await createDevice();
    await saveOneHourActivity(device, { distanceKm: 4 });
    await saveOneHourActivity(device, { distanceKm: 12.5 }, buildId(8));
    await renderApp('/activities', device);
    expect(screen.getByLabelText(/Distance.*16\.5/)).toBeOnTheScreen();
  });
});

describe('activity detail', () => {
  it('keeps a new name after a restart', async () => {
    const device = await renderWithActivity(`/activity/${ACTIVITY_ID}`);
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Over the pass');
    await pressButton('Save');
    await restartApp('/activities', device);
    expect(await screen.findByText('Over the pass')).toBeOnTheScreen();
  });

  it('deletes the activity and its track after confirmation', async () => {
    const { stores } = await renderWithActivity('/activities');
    await pressButton(/Morning walk/);
    await pressButton('Delete');
    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
    expect(await stores.tracks.readPoints(ACTIVITY_ID)).toEqual([]);
  });

  it('says when part of the track has not been synced yet', async () => {
    await renderWithActivity(`/activity/${ACTIVITY_ID}`, { pointCount: 2000 });
    expect(await screen.findByText(/isn’t on this phone yet/)).toBeOnTheScreen();
  });
});
