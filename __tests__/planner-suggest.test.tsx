import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';

import { buildBooking, getEndKms, PLAN_ID } from '@/__tests__/support/plan-factories';
import { renderPlanner } from '@/__tests__/support/render-planner';
import { buildPoi } from '@/__tests__/support/route-factories';
import { enterText, pressButton } from '@/__tests__/support/screen-actions';

// The target is 20 km a day. No hut that is open in August qualifies for the third night.
const routeOptions = {
  stageEndKms: [10, 36, 60, 80],
  pois: [
    buildPoi({ routeKm: 10 }),
    buildPoi({ routeKm: 19 }),
    buildPoi({ routeKm: 20, seasonOpen: [6, 7] }),
    buildPoi({ routeKm: 41 }),
    buildPoi({ routeKm: 60, seasonOpen: [6, 7] }),
  ],
};
const AUGUST_PLAN = { routeOptions, isPremium: true, startDate: '2027-08-09' };

describe('acceptance 6: Suggest for a premium hiker in August', () => {
  it('moves each night to an open hut within 30% of the target', async () => {
    const { getPlan } = await renderPlanner(AUGUST_PLAN);

    await pressButton('Suggest');
    await pressButton('Keep');

    expect(getEndKms(getPlan())).toEqual([19, 41, 60, 80]);
    expect(screen.getByText('Hut 19 → Hut 41')).toBeOnTheScreen();
  });

  it('marks the night that has no open lodging', async () => {
    await renderPlanner(AUGUST_PLAN);

    await pressButton('Suggest');
    await pressButton('Keep');

    const markedNight = screen.getByRole('button', { name: 'No open lodging found' });
    expect(within(markedNight).getByText('Hut 60')).toBeOnTheScreen();
  });
});

describe('Suggest', () => {
  it('shows each day before and after', async () => {
    await renderPlanner(AUGUST_PLAN);

    await pressButton('Suggest');

    expect(await screen.findByText('Day 1 · 10 km → 19 km')).toBeOnTheScreen();
    expect(screen.getByText('Instead of Hut 10')).toBeOnTheScreen();
  });

  it('can be undone from its sheet', async () => {
    const { getPlan } = await renderPlanner(AUGUST_PLAN);
    await pressButton('Suggest');

    await pressButton('Undo changes');

    expect(getEndKms(getPlan())).toEqual([10, 36, 60, 80]);
  });

  it('offers to merge a very short last day into the day before', async () => {
    const pois = [25, 50, 75, 99].map((routeKm) => buildPoi({ routeKm }));
    const { getPlan } = await renderPlanner({
      ...AUGUST_PLAN,
      routeOptions: { stageEndKms: [20, 40, 60, 80, 100], pois },
    });
    await pressButton('Suggest');

    await pressButton('Finish on day 4');

    expect(getEndKms(getPlan())).toEqual([25, 50, 75, 100]);
  });

  it('does not offer to merge a last day of normal length', async () => {
    await renderPlanner(AUGUST_PLAN);

    await pressButton('Suggest');

    await screen.findByText('Suggested nights');
    expect(screen.queryByRole('button', { name: /^Finish on day/ })).toBeNull();
  });

  it('marks a booked night that does not qualify', async () => {
    const booking = buildBooking({ poiId: routeOptions.pois[0].id });
    await renderPlanner({ ...AUGUST_PLAN, stageOverrides: { 0: { booking } } });

    await pressButton('Suggest');
    await pressButton('Close');

    const markedNight = screen.getByRole('button', { name: 'Booking kept' });
    expect(within(markedNight).getByText('Hut 10')).toBeOnTheScreen();
  });

  it('keeps its marks when the planner is opened again', async () => {
    await renderPlanner(AUGUST_PLAN);
    await pressButton('Suggest');
    await pressButton('Keep');

    await pressButton('Back');
    act(() => router.push(`/plan/${PLAN_ID}`));

    expect(await screen.findByText('No open lodging found')).toBeOnTheScreen();
  });

  it('removes a mark when the date of its night changes', async () => {
    await renderPlanner(AUGUST_PLAN);
    await pressButton('Suggest');
    await pressButton('Keep');

    await pressButton(/^Start date:/);
    await enterText('Date picker', '2027-07-05');

    expect(screen.queryByText('No open lodging found')).toBeNull();
  });

  it('asks for a start date and then continues', async () => {
    const { getPlan } = await renderPlanner({ ...AUGUST_PLAN, startDate: null });

    await pressButton('Suggest');
    await enterText('Date picker', '2027-08-09');

    expect(getEndKms(getPlan())).toEqual([19, 41, 60, 80]);
  });

  it('opens the paywall and changes nothing without premium', async () => {
    const { getPlan } = await renderPlanner({ ...AUGUST_PLAN, isPremium: false });

    await pressButton('Suggest');

    expect(screen).toHavePathname('/paywall');
    expect(getEndKms(getPlan())).toEqual([10, 36, 60, 80]);
  });

  it('continues after a purchase', async () => {
    await renderPlanner({ ...AUGUST_PLAN, isPremium: false });

    await pressButton('Suggest');
    await pressButton('Buy Premium');

    expect(await screen.findByText('Suggested nights')).toBeOnTheScreen();
  });
});
