import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getEndKms, PLAN_ID } from '@/__tests__/support/plan-factories';
import { renderApp } from '@/__tests__/support/render-app';
import { renderPlanner } from '@/__tests__/support/render-planner';
import { buildId, buildPoi } from '@/__tests__/support/route-factories';
import { enterText, pressButton, pressByRole } from '@/__tests__/support/screen-actions';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@/lib/preferences';

async function chooseDayAction(name: string) {
  await pressButton(/^Start →/);
  await pressButton(name);
}

async function chooseMenuAction(name: string) {
  await pressButton('Plan options');
  await pressButton(name);
}

describe('acceptance 5: a stage over the daily limit', () => {
  const options = { routeOptions: { stageEndKms: [28, 45] }, maxDailyKm: 20 };

  it('shows the warning badge on a 28 km stage', async () => {
    await renderPlanner(options);

    expect(await screen.findByText('8 km over your limit')).toBeOnTheScreen();
  });

  it('gives two stages and no badge after a split at km 14', async () => {
    const { getPlan } = await renderPlanner(options);

    await chooseDayAction('Split into two days');
    await enterText('Stop after', '14');
    await pressButton('Split day');

    expect(getEndKms(getPlan())).toEqual([14, 28, 45]);
    expect(screen.getByText('km 14 → Hut 28')).toBeOnTheScreen();
    expect(screen.queryByText(/over your limit/)).toBeNull();
  });
});

describe('stages', () => {
  it('splits at the exact kilometre of a picked stop', async () => {
    const poi = buildPoi({ routeKm: 6.234, name: 'Alder Camp' });
    const { getPlan } = await renderPlanner({ routeOptions: { pois: [poi] } });

    await chooseDayAction('Split into two days');
    await pressByRole('radio', 'Alder Camp');
    await pressButton('Split day');

    expect(getPlan().stages[0]).toMatchObject({ endKm: 6.234, overnightPoiId: poi.id });
  });

  it('explains a split distance outside the stage', async () => {
    await renderPlanner();

    await chooseDayAction('Split into two days');
    await enterText('Stop after', '14.5');
    await pressButton('Split day');

    expect(screen.getByText('Enter a distance between 1 and 14 km.')).toBeOnTheScreen();
  });

  it('merges a day with the next', async () => {
    await renderPlanner();

    await chooseDayAction('Merge with the next day');

    expect(screen.getByText('Start → Hut 30')).toBeOnTheScreen();
  });

  it('merges the last day with the one before', async () => {
    const { getPlan } = await renderPlanner();
    await pressButton(/→ Finish/);

    await pressButton('Merge with the day before');

    expect(getEndKms(getPlan())).toEqual([15, 45]);
  });

  it('undoes the last edit', async () => {
    const { getPlan } = await renderPlanner();
    await chooseDayAction('Merge with the next day');

    await pressButton('Undo');

    expect(getEndKms(getPlan())).toEqual([15, 30, 45]);
  });

  it('moves a day down with an accessibility action', async () => {
    const { getPlan } = await renderPlanner({ routeOptions: { stageEndKms: [10, 28, 45] } });

    const day = await screen.findByRole('button', { name: /^Start →/ });
    fireEvent(day, 'accessibilityAction', { nativeEvent: { actionName: 'Move down' } });

    expect(await screen.findByText('Day moved. 1 night needs a place to sleep.')).toBeOnTheScreen();
    expect(getEndKms(getPlan())).toEqual([18, 28, 45]);
  });
});

describe('settings', () => {
  it('dates the days and becomes ready when a start date is picked', async () => {
    await renderPlanner();

    await pressButton('Start date: Add a date');
    await enterText('Date picker', '2027-08-09');

    expect(screen.getByText('Wed 11 Aug')).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  it('renames the plan', async () => {
    const { getPlan } = await renderPlanner();

    await pressButton('Rename North Ridge Trail');
    await enterText('Plan name', ' August trip ');
    await pressButton('Save');

    expect(getPlan().title).toBe('August trip');
  });

  it.each(['17,5', ' 17.5 '])('reads "%s" as a daily limit of 17.5 km', async (text) => {
    const { getPlan } = await renderPlanner();

    await pressButton(/^Daily limit:/);
    await enterText('Longest day you want to walk', text);
    await pressButton('Save');

    expect(getPlan().maxDailyKm).toBe(17.5);
  });

  it('stores a daily limit typed in miles as kilometres', async () => {
    const { stores, getPlan } = await renderPlanner();
    const preferences = { ...DEFAULT_PREFERENCES, units: 'imperial' as const };
    await act(() => stores.records.preferences.getState().save(PREFERENCES_ID, preferences));

    await pressButton(/^Daily limit:/);
    await enterText('Longest day you want to walk', '10');
    await pressButton('Save');

    expect(getPlan().maxDailyKm).toBeCloseTo(16.093, 3);
  });

  it('changes the number of days', async () => {
    const { getPlan } = await renderPlanner({ routeOptions: { pois: [] } });

    await pressButton(/^Number of days:/);
    await pressButton(/Decrease/);
    await pressButton('Save');

    expect(getEndKms(getPlan())).toEqual([22.5, 45]);
  });

  it('reverses the direction', async () => {
    await renderPlanner();

    await pressButton(/^Direction, start and finish:/);
    await pressByRole('radio', 'In reverse');
    await pressButton('Save');

    expect(screen.getByText('Hut 30 → Hut 15')).toBeOnTheScreen();
  });

  it('starts a loop at another stop', async () => {
    const { getPlan } = await renderPlanner({ routeOptions: { isLoop: true } });

    await pressButton(/^Direction, start and finish:/);
    await pressButton('km 0');
    await pressByRole('radio', 'Hut 30');
    await pressButton('Save');

    expect(getPlan()).toMatchObject({ sectionStartKm: 30, sectionDistanceKm: 45 });
  });
});

describe('plan actions', () => {
  it('marks the plan as done without writing the plan record', async () => {
    const { getPlan } = await renderPlanner();
    const expectedPlan = getPlan();

    await chooseMenuAction('Mark as done');

    expect(screen.getByText('Done')).toBeOnTheScreen();
    expect(getPlan()).toBe(expectedPlan);
  });

  it('reopens a done plan', async () => {
    const { stores } = await renderPlanner();
    await act(() => stores.plans.getState().setPlanStatus(PLAN_ID, 'done'));

    await chooseMenuAction('Reopen plan');

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('shares the itinerary as text', async () => {
    const { services } = await renderPlanner();

    await pressButton('Share itinerary');

    expect(services.sharing.sharedTexts).toEqual([expect.stringContaining('Hut 15 → Hut 30')]);
  });

  it('deletes the plan and leaves the screen', async () => {
    const { getPlan } = await renderPlanner();

    await chooseMenuAction('Delete plan');

    expect(getPlan()).toBeUndefined();
    expect(screen).toHavePathname('/');
  });

  it('opens Navigate on the first day', async () => {
    await renderPlanner();

    await pressButton('Start day 1');

    expect(screen).toHavePathnameWithParams(`/navigate?planId=${PLAN_ID}&stageIndex=0`);
  });
});

describe('states', () => {
  it('says that a plan is missing', async () => {
    await renderApp(`/plan/${PLAN_ID}`);

    expect(await screen.findByText('This plan is gone')).toBeOnTheScreen();
  });

  it('offers a retry when the route cannot be loaded', async () => {
    await renderPlanner({ routeId: buildId(404) });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('writes nothing when it shows a plan of an updated route', async () => {
    const { getPlan } = await renderPlanner({ routeDistanceKm: 50 });

    expect(await screen.findByText(/3 days · 40.5 km/)).toBeOnTheScreen();
    expect(getPlan()).toMatchObject({ routeDistanceKm: 50, isEdited: false });
  });
});
