import { screen, within } from 'expo-router/testing-library';

import { createDevice } from '@/__tests__/support/device';
import { emitFixes, openNavigate, startNavigation } from '@/__tests__/support/navigate-screen';
import { buildFixes, buildOffsetFixes } from '@/__tests__/support/navigation-factories';
import { PLAN_ID } from '@/__tests__/support/plan-factories';
import {
  createPlanDevice,
  getActivities,
  getNotifications,
  getRecordingState,
} from '@/__tests__/support/recording-device';
import { renderApp } from '@/__tests__/support/render-app';
import { advanceTime, pressButton, pressByRole } from '@/__tests__/support/screen-actions';
import { addDays, toCalendarDate } from '@/lib/calendar-date';

describe('acceptance 8: a track 150 m from the route for 3 fixes, on premium', () => {
  it('fires exactly one notification and shows the banner', async () => {
    const device = await startNavigation();

    for (const fix of buildOffsetFixes([150, 150, 150])) await emitFixes(device, [fix]);

    expect(getNotifications(device)).toHaveLength(1);
    expect(screen.getByRole('alert')).toHaveTextContent(/off the route.*150 m to the west/);
  });

  it('clears the banner on returning within 50 m', async () => {
    const device = await startNavigation();
    const fixes = buildOffsetFixes([150, 150, 150, 60, 45]);
    await emitFixes(device, fixes.slice(0, 4));
    expect(screen.getByText('You are off the route')).toBeOnTheScreen();

    await emitFixes(device, fixes.slice(4));

    expect(screen.queryByText('You are off the route')).not.toBeOnTheScreen();
    expect(getNotifications(device)).toHaveLength(1);
  });
});

describe('acceptance 10: Start without location permission', () => {
  async function startWithAccess(access) {
    const device = await openNavigate(await createPlanDevice());
    device.services.location.setAccess(access);
    await pressButton('Start');
    return device;
  }

  it.each([
    ['denied', 'Location access is off', 'settings'],
    ['approximate', 'Precise location is off', 'settings'],
    ['servicesOff', 'Location services are off', 'locationSettings'],
  ])('explains %s access and opens the settings', async (access, title, expectedTarget) => {
    const { services } = await startWithAccess(access);

    await pressByRole('button', 'Open settings', within(await screen.findByLabelText(title)));

    expect(services.links.openedTargets).toEqual([expectedTarget]);
  });

  it('creates no activity and starts no tracking', async () => {
    const device = await startWithAccess('denied');

    expect(getActivities(device)).toEqual([]);
    expect(getRecordingState(device).recording).toBeNull();
    expect(device.services.location.state.getState().isTracking).toBe(false);
  });
});

describe('Navigate before Start', () => {
  it('records without a plan when there is none', async () => {
    const device = await openNavigate(await createDevice());

    await pressButton('Start without a plan');
    await emitFixes(device, buildFixes(201));

    expect(screen.getByLabelText('Distance: 1.2 km')).toBeOnTheScreen();
  });

  it('selects the day of today', async () => {
    const startDate = addDays(toCalendarDate(Date.now()), -1);

    await renderApp('/navigate', await createPlanDevice({ startDate }));

    expect(await screen.findByRole('heading', { name: 'Day 2 · to Hut 30' })).toBeOnTheScreen();
  });

  it('selects the day that a link names', async () => {
    await renderApp(`/navigate?planId=${PLAN_ID}&stageIndex=2`, await createPlanDevice());

    expect(await screen.findByRole('heading', { name: 'Day 3' })).toBeOnTheScreen();
  });

  it('lets the hiker choose another day', async () => {
    await openNavigate(await createPlanDevice());

    await pressButton('Change plan or day');
    await pressByRole('radio', /Day 2/);

    expect(screen.getByRole('heading', { name: 'Day 2 · to Hut 30' })).toBeOnTheScreen();
  });

  it('starts only after the safety notice is accepted', async () => {
    const device = await renderApp('/navigate', await createPlanDevice());
    await pressButton('Start');
    expect(getRecordingState(device).recording).toBeNull();

    await pressButton('I understand');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('leads from the locked alert to the paywall', async () => {
    await openNavigate(await createPlanDevice({ isPremium: false }));

    await pressButton('Unlock off-route alert');

    expect(screen).toHavePathname('/paywall');
  });

  it('removes the access banner once location is switched on', async () => {
    const device = await createPlanDevice();
    device.services.location.setAccess('servicesOff');
    await openNavigate(device);
    expect(await screen.findByText('Location services are off')).toBeOnTheScreen();

    device.services.location.setAccess('granted');
    await advanceTime(5000);

    expect(screen.queryByText('Location services are off')).not.toBeOnTheScreen();
  });

  it('says how far from an outline an alert starts', async () => {
    await openNavigate(await createPlanDevice({ lineToleranceM: 1100 }));

    expect(await screen.findByText('Alerts only beyond 1.2 km')).toBeOnTheScreen();
  });
});
