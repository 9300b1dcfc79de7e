import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDevice, type Device } from '@/__tests__/support/device';
import {
  buildBooking,
  buildPlanData,
  getEndKms,
  PLAN_ID,
  type PlanOptions,
} from '@/__tests__/support/plan-factories';
import { renderApp } from '@/__tests__/support/render-app';
import { buildLoadedRoute, buildPoi, buildRouteDetail } from '@/__tests__/support/route-factories';
import { pressButton, pressByRole } from '@/__tests__/support/screen-actions';

const camp = buildPoi({ routeKm: 26, type: 'camp', name: 'Pine Flat', distanceFromLineM: 300 });
const pois = [
  buildPoi({ routeKm: 15 }),
  buildPoi({ routeKm: 22, type: 'water', name: 'Cold Spring' }),
  camp,
  buildPoi({ routeKm: 28, name: 'Valley Hut', distanceFromLineM: 2100 }),
  buildPoi({ routeKm: 30 }),
  buildPoi({ routeKm: 38, name: 'June Hut', seasonOpen: [6] }),
];

async function renderEditor(stageIndex: number, planOptions: PlanOptions = {}) {
  const device = await createDevice({ routeDetails: [buildRouteDetail({ pois })] });
  const plan = buildPlanData({ route: buildLoadedRoute({ pois }), ...planOptions });
  await device.stores.records.plan.getState().save(PLAN_ID, plan);
  return renderApp(`/plan/${PLAN_ID}/stage/${stageIndex}`, device);
}

function getSavedPlan({ stores }: Device) {
  return stores.records.plan.getState().items[PLAN_ID];
}

async function typeEndDistance(text: string) {
  await pressButton(/^End of the day: /);
  fireEvent.changeText(await screen.findByLabelText('Distance from the start of the trek'), text);
  await pressButton('Done');
}

describe('moving the ends of a stage', () => {
  it('updates the stats and the next day before anything is saved', async () => {
    const device = await renderEditor(1);

    await pressButton('Increase: End of the day');

    expect(screen.getByLabelText('Distance: 15.5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ascent: 620 m')).toBeOnTheScreen();
    expect(screen.getByText('then day 3 (14.5 km)')).toBeOnTheScreen();
    expect(getEndKms(getSavedPlan(device))).toEqual([15, 30, 45]);
  });

  it('saves both ends and closes without a question', async () => {
    const device = await renderEditor(1);

    await pressButton('Decrease: Start of the day');
    await typeEndDistance('32,4');
    await pressButton('Save day');

    expect(getEndKms(getSavedPlan(device))).toEqual([14.5, 32.4, 45]);
    expect(device.services.dialogs.requests).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  it('names the permitted range for a typed value outside it', async () => {
    await renderEditor(1);

    await typeEndDistance('44.5');

    expect(screen.getByText('Enter a distance between 16 and 44 km.')).toBeOnTheScreen();
  });

  it('warns as soon as the day is over the limit', async () => {
    await renderEditor(1);

    await typeEndDistance('38');

    expect(screen.getByText('3 km over your limit')).toBeOnTheScreen();
  });

  it('lets a screen reader move a handle', async () => {
    await renderEditor(1);

    fireEvent(screen.getByRole('adjustable', { name: 'End of the day' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('Distance: 14.5 km')).toBeOnTheScreen();
  });

  it('has no start handle on the first day', async () => {
    await renderEditor(0);

    expect(screen.getByRole('adjustable', { name: 'End of the day' })).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable', { name: 'Start of the day' })).toBeNull();
  });

  it('keeps a booked night when the hiker declines to move it', async () => {
    const stageOverrides = { 0: { booking: buildBooking() } };
    const device = await renderEditor(0, { startDate: '2027-08-09', stageOverrides });
    device.services.dialogs.response = false;

    await pressButton('Increase: End of the day');
    await pressButton('Save day');

    expect(device.services.dialogs.requests).toMatchObject([{ title: 'Move a booked night?' }]);
    expect(getEndKms(getSavedPlan(device))).toEqual([15, 30, 45]);
  });

  it('keeps an edit that synced in while the editor was open', async () => {
    const device = await renderEditor(1);
    await pressButton('Increase: End of the day');
    const renamedPlan = { ...getSavedPlan(device), title: 'Renamed elsewhere' };
    await act(() => device.stores.records.plan.getState().save(PLAN_ID, renamedPlan));

    await pressButton('Save day');

    expect(getSavedPlan(device).title).toBe('Renamed elsewhere');
    expect(getEndKms(getSavedPlan(device))).toEqual([15, 30.5, 45]);
  });
});

describe('nearby POIs', () => {
  it('shows the effect on the day, the detour and the opening months', async () => {
    await renderEditor(1);

    expect(screen.getByText('4 km shorter · 300 m off the route · open Jun–Sep')).toBeOnTheScreen();
  });

  it('omits a POI more than 2 km from the line', async () => {
    await renderEditor(1);

    expect(screen.queryByText('Valley Hut')).toBeNull();
  });

  it('marks a hut that is closed on that night', async () => {
    await renderEditor(1, { startDate: '2027-08-09' });

    expect(screen.getByRole('radio', { name: /June Hut/ })).toHaveTextContent(/Closed/);
  });

  it('filters by type', async () => {
    await renderEditor(1);

    await pressByRole('radio', 'Water');

    expect(screen.getByText('Cold Spring')).toBeOnTheScreen();
    expect(screen.queryByText('Pine Flat')).toBeNull();
  });

  it('ends the day at a picked POI', async () => {
    const device = await renderEditor(1);

    await pressByRole('radio', /Pine Flat/);
    await pressButton('Save day');

    expect(getSavedPlan(device).stages[1]).toMatchObject({ endKm: 26, overnightPoiId: camp.id });
  });

  it('describes the effect on the start of the last day', async () => {
    await renderEditor(2);

    expect(screen.getByRole('radio', { name: /Pine Flat/ })).toHaveTextContent(/4 km longer/);
  });
});

describe('split and merge', () => {
  it('splits at the chosen distance and keeps the moved end', async () => {
    const device = await renderEditor(1);
    await pressButton('Increase: End of the day');

    await pressButton('Split');
    fireEvent.changeText(await screen.findByLabelText('Stop after'), '6');
    await pressButton('Split day');

    expect(getEndKms(getSavedPlan(device))).toEqual([15, 21, 30.5, 45]);
  });

  it.each([
    { action: /With day 1/, expectedKms: [30, 45] },
    { action: /With day 3/, expectedKms: [15, 45] },
  ])('merges $action', async ({ action, expectedKms }) => {
    const device = await renderEditor(1);

    await pressButton('Merge');
    await pressButton(action);

    expect(getEndKms(getSavedPlan(device))).toEqual(expectedKms);
    expect(screen).toHavePathname('/');
  });
});

describe('leaving the editor', () => {
  it('asks nothing once a change has been reverted', async () => {
    const { services } = await renderEditor(1);
    await pressButton('Increase: End of the day');
    await pressButton('Decrease: End of the day');

    await pressButton('Close');

    expect(services.dialogs.requests).toEqual([]);
  });

  it('discards the changes after a confirmation', async () => {
    const device = await renderEditor(1);
    await pressButton('Increase: End of the day');

    await pressButton('Close');

    expect(device.services.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(getEndKms(getSavedPlan(device))).toEqual([15, 30, 45]);
    expect(screen).toHavePathname('/');
  });

  it('keeps the changes when the hiker cancels a system back', async () => {
    const { services } = await renderEditor(1);
    services.dialogs.response = false;
    await pressButton('Increase: End of the day');

    await act(async () => router.back());

    expect(screen.getByLabelText('Distance: 15.5 km')).toBeOnTheScreen();
  });
});

it('explains a stage index that is not in the plan', async () => {
  await renderEditor(7);

  expect(screen.getByText('This day isn’t in the plan')).toBeOnTheScreen();
});
