import { act, screen } from 'expo-router/testing-library';

import { buildBooking, buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { renderPlanner } from '@/__tests__/support/render-planner';
import { buildPoi } from '@/__tests__/support/route-factories';
import { enterText, pressButton, pressByRole } from '@/__tests__/support/screen-actions';

const BOOKED_PLAN = { startDate: '2027-08-09', stageOverrides: { 0: { booking: buildBooking() } } };

async function openFirstNight() {
  await pressByRole('tab', /^Nights/);
  await pressButton('Hut 15');
}

async function postponePlan() {
  await pressButton(/^Start date:/);
  await enterText('Date picker', '2027-08-12');
}

describe("a night's sheet", () => {
  it('records a booking with its reference', async () => {
    const { getPlan } = await renderPlanner({ startDate: '2027-08-09' });

    await openFirstNight();
    await pressByRole('radio', 'Booked');
    await enterText('Booking reference', 'AB-123');
    await pressButton('Save');

    expect(getPlan().stages[0].booking).toEqual(buildBooking());
    expect(screen.getByText('1 of 2 nights booked')).toBeOnTheScreen();
  });

  it('moves the later dates when a rest day is added', async () => {
    await renderPlanner({ startDate: '2027-08-09' });

    await openFirstNight();
    await pressButton(/Increase/);
    await pressButton('Save');

    expect(screen.getByText('Night 3 · Wed 11 Aug')).toBeOnTheScreen();
  });

  it('moves the night to other lodging nearby', async () => {
    const pois = [15, 18].map((routeKm) => buildPoi({ routeKm }));
    const { getPlan } = await renderPlanner({ routeOptions: { pois } });

    await openFirstNight();
    await pressButton('Sleep somewhere else');
    await pressByRole('radio', /3 km longer/);
    await pressButton('Save');

    expect(getPlan().stages[0]).toMatchObject({ endKm: 18, overnightPoiId: pois[1].id });
  });

  it('saves a custom stop', async () => {
    await renderPlanner();

    await openFirstNight();
    await pressButton('Sleep somewhere else');
    await pressByRole('radio', 'A stop of my own');
    await enterText('Name of your stop', 'Wild camp');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Wild camp' })).toBeOnTheScreen();
  });

  it('keeps typed text and a booking that another device made meanwhile', async () => {
    const { stores, getPlan } = await renderPlanner({ startDate: '2027-08-09' });
    await openFirstNight();
    await enterText('Note', 'Cash only');

    await act(() => stores.records.plan.getState().save(PLAN_ID, buildPlanData(BOOKED_PLAN)));
    await pressButton('Save');

    expect(getPlan().stages[0]).toMatchObject({ note: 'Cash only', booking: buildBooking() });
  });

  it('keeps typed text when the hiker declines to discard it', async () => {
    const { services } = await renderPlanner();
    services.dialogs.response = false;

    await openFirstNight();
    await enterText('Note', 'Cash only');
    await pressButton('Close');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cash only');
  });
});

describe('an edit that moves a booked night', () => {
  it('is dropped when the hiker declines', async () => {
    const { services, getPlan } = await renderPlanner(BOOKED_PLAN);
    services.dialogs.response = false;

    await postponePlan();

    expect(services.dialogs.requests[0].message).toContain('Hut 15 on Mon 9 Aug');
    expect(getPlan().startDate).toBe('2027-08-09');
  });

  it('marks the night when the hiker confirms', async () => {
    await renderPlanner(BOOKED_PLAN);

    await postponePlan();

    expect(screen.getByText('Booking no longer matches')).toBeOnTheScreen();
  });

  it('is no longer marked once the hiker has changed the booking', async () => {
    await renderPlanner({ ...BOOKED_PLAN, startDate: '2027-08-12' });

    await openFirstNight();
    await pressByRole('checkbox', 'I have changed the booking');
    await pressButton('Save');

    expect(screen.getByText('1 of 2 nights booked')).toBeOnTheScreen();
  });
});

it('warns about lodging that is closed in the month of its night', async () => {
  await renderPlanner({ startDate: '2027-09-30' });

  expect(await screen.findByText('Closed in Oct')).toBeOnTheScreen();
});

describe('sleeping altitude', () => {
  const routeOptions = { pois: [], getAltitudeM: (km: number) => 2950 + 30 * km };

  it('marks a night that is too high too soon', async () => {
    await renderPlanner({ routeOptions: { ...routeOptions, stageEndKms: [30, 45] } });

    expect(await screen.findByText('Too high too soon: 3,850 m')).toBeOnTheScreen();
  });

  it('warns before a shorter plan is saved', async () => {
    await renderPlanner({ routeOptions });

    await pressButton(/^Number of days:/);
    await pressButton(/Decrease/);

    expect(screen.getByText(/^Night 1 is at 3,625 m/)).toBeOnTheScreen();
  });
});
