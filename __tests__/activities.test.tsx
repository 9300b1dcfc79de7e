import { fireEvent, fireEventAsync, screen } from 'expo-router/testing-library';

import { ACTIVITY_ID, saveActivity } from './support/activity-factories';
import { createDevice } from './support/device';
import { renderApp, restartApp } from './support/render-app';
import { buildId } from './support/route-factories';

async function renderWithActivity(url: string, overrides = {}) {
  const device = await createDevice();
  await saveActivity(device, overrides);
  return renderApp(url, device);
}

describe('activities list', () => {
  it('leads to Navigate when it is empty', async () => {
    await renderApp('/activities');
    fireEvent.press(screen.getByRole('button', { name: 'Record a walk' }));
    expect(await screen.findByRole('tab', { name: 'Navigate', selected: true })).toBeOnTheScreen();
  });

  it('totals the distance of all activities', async () => {
    const device = await createDevice();
    await saveActivity(device, { distanceKm: 4 });
    await saveActivity(device, { distanceKm: 12.5 }, buildId(8));
    await renderApp('/activities', device);
    expect(screen.getByLabelText(/Distance.*16\.5/)).toBeOnTheScreen();
  });
});

describe('activity detail', () => {
  it('keeps a new name after a restart', async () => {
    const device = await renderWithActivity(`/activity/${ACTIVITY_ID}`);
    fireEvent.press(await screen.findByRole('button', { name: 'Rename' }));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Over the pass');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
    await restartApp('/activities', device);
    expect(await screen.findByText('Over the pass')).toBeOnTheScreen();
  });

  it('deletes the activity and its track after confirmation', async () => {
    const { stores } = await renderWithActivity('/activities');
    fireEvent.press(await screen.findByRole('button', { name: /Morning walk/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
    expect(await stores.tracks.readPoints(ACTIVITY_ID)).toEqual([]);
  });

  it('says when part of the track has not been synced yet', async () => {
    await renderWithActivity(`/activity/${ACTIVITY_ID}`, { pointCount: 2000 });
    expect(await screen.findByText(/not on this phone yet/)).toBeOnTheScreen();
  });
});
