import { screen } from 'expo-router/testing-library';

import { createDevice } from '@/__tests__/support/device';
import { buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { renderApp } from '@/__tests__/support/render-app';
import { buildRouteDetail } from '@/__tests__/support/route-factories';
import { pressButton } from '@/__tests__/support/screen-actions';
import { addDays, toCalendarDate } from '@/lib/calendar-date';

async function createDeviceWithPlan(startDayOffset: number) {
  const device = await createDevice({ routeDetails: [buildRouteDetail()] });
  const startDate = addDays(toCalendarDate(Date.now()), startDayOffset);
  await device.stores.records.plan
    .getState()
    .save(PLAN_ID, buildPlanData({ title: 'Summer trek', startDate }));
  return device;
}

describe('plans list', () => {
  it('links to Discover when it is empty', async () => {
    await renderApp('/plans');
    await pressButton('Discover treks');
    expect(screen).toHavePathname('/');
  });

  it('counts down to the start date', async () => {
    await renderApp('/plans', await createDeviceWithPlan(35));
    expect(screen.getByText('Starts in 5 weeks')).toBeOnTheScreen();
  });

  it('shows today’s stage of an active plan', async () => {
    const device = await createDeviceWithPlan(-1);
    await device.stores.plans.getState().setPlanStatus(PLAN_ID, 'active');
    await renderApp('/plans', device);
    expect(await screen.findByText('Today: Hut 15 → Hut 30 · 15 km')).toBeOnTheScreen();
  });

  it('deletes a plan after confirmation', async () => {
    await renderApp('/plans', await createDeviceWithPlan(35));
    await pressButton('Delete');
    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('refuses to delete the plan that is being recorded', async () => {
    const device = await createDeviceWithPlan(0);
    await device.stores.recording.getState().start({ planId: PLAN_ID, stageIndex: 0 });
    await device.stores.plans.getState().setPlanStatus(PLAN_ID, 'done');
    await renderApp('/plans', device);
    await pressButton('Delete');
    expect(await screen.findByText(/Stop the recording before/)).toBeOnTheScreen();
  });

  it('keeps a plan when the confirmation is cancelled', async () => {
    const { services } = await renderApp('/plans', await createDeviceWithPlan(35));
    services.dialogs.response = false;
    await pressButton('Delete');
    expect(services.dialogs.requests).toHaveLength(1);
    expect(screen.getByText('Summer trek')).toBeOnTheScreen();
  });
});
