import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { addDays, toCalendarDate } from '@/lib/calendar-date';

import { createDevice } from './support/device';
import { buildFix, buildFixes, buildOffsetFixes, START_MS } from './support/navigation-factories';
import { PLAN_ID } from './support/plan-factories';
import {
  createPlanDevice,
  getActivities,
  getNotifications,
  getRecordingState,
} from './support/recording-device';
import { renderApp, restartApp } from './support/render-app';
import { buildPoi } from './support/route-factories';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressControl(name, { role = 'button', container = screen } = {}) {
  fireEvent.press(await container.findByRole(role, { name }));
  await advanceTime(50);
}

async function openNavigate(device) {
  await device.stores.settings.getState().update({ hasAcceptedNavigationNotice: true });
  await renderApp('/navigate', device);
  jest.setSystemTime(START_MS);
  return device;
}

async function startNavigation(options) {
  const device = await openNavigate(await createPlanDevice(options));
  await pressControl('Start');
  return device;
}

function emitFixes({ services }, fixes) {
  return act(() => services.location.emitFixes(fixes));
}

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
    await pressControl('Start');
    return device;
  }

  it.each([
    ['denied', 'Location access is off', 'settings'],
    ['approximate', 'Precise location is off', 'settings'],
    ['servicesOff', 'Location services are off', 'locationSettings'],
  ])('explains %s access and opens the settings', async (access, title, expectedTarget) => {
    const { services } = await startWithAccess(access);

    await pressControl('Open settings', { container: within(await screen.findByLabelText(title)) });

    expect(services.links.openedTargets).toEqual([expectedTarget]);
  });

  it('removes the explanation once location is switched on', async () => {
    const { services } = await startWithAccess('servicesOff');

    services.location.setAccess('granted');
    await advanceTime(6000);

    expect(screen.queryByText('Location services are off')).not.toBeOnTheScreen();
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

    await pressControl('Start without a plan');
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

    await pressControl('Change plan or day');
    await pressControl(/Day 2/, { role: 'radio' });

    expect(screen.getByRole('heading', { name: 'Day 2 · to Hut 30' })).toBeOnTheScreen();
  });

  it('starts only after the safety notice is accepted', async () => {
    const device = await renderApp('/navigate', await createPlanDevice());
    await pressControl('Start');
    expect(getRecordingState(device).recording).toBeNull();

    await pressControl('I understand');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('leads from the locked alert to the paywall', async () => {
    await openNavigate(await createPlanDevice({ isPremium: false }));

    await pressControl('Unlock off-route alert');

    expect(screen).toHavePathname('/paywall');
  });

  it('says how far from an outline an alert starts', async () => {
    await openNavigate(await createPlanDevice({ lineToleranceM: 1100 }));

    expect(await screen.findByText('Alert from 1.2 km off the line')).toBeOnTheScreen();
  });
});

describe('Navigate while recording', () => {
  it('shows what is left of the day and the next water', async () => {
    const device = await startNavigation({ pois: [buildPoi({ type: 'water', routeKm: 6.8 })] });

    await emitFixes(device, [buildFix({ routeKm: 5 })]);

    expect(screen.getByLabelText('To go: 10 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Still to climb: 400 m')).toBeOnTheScreen();
    expect(screen.getByText('3 h to go')).toBeOnTheScreen();
    expect(screen.getByText('Water in 1.8 km')).toBeOnTheScreen();
  });

  it('warns when arrival is after sunset', async () => {
    await startNavigation();

    jest.setSystemTime(Date.parse('2027-08-09T17:00:00Z'));
    await advanceTime(5000);

    expect(screen.getByText(/You would arrive after sunset/)).toBeOnTheScreen();
  });

  it('changes from waiting to weak GPS after 60 s without a fix', async () => {
    await startNavigation();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();

    await advanceTime(65_000);

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  it('leads to the settings when notifications are denied', async () => {
    const { services } = await openNavigate(await createPlanDevice());
    services.notifier.setAccess('denied');
    await pressControl('Start');
    await emitFixes({ services }, [buildFix()]);

    await pressControl('Alerts cannot sound');

    expect(services.links.openedTargets).toEqual(['settings']);
  });

  it('reports a full disk', async () => {
    const device = await startNavigation();
    device.services.disk.freeBytes = 0;

    await emitFixes(device, buildFixes(10));

    expect(screen.getByText('Your phone is full')).toBeOnTheScreen();
  });

  it('offers Resume after a restart', async () => {
    const device = await restartApp('/navigate', await startNavigation());
    expect(await screen.findByText('Paused after a restart')).toBeOnTheScreen();

    await pressControl('Resume');

    expect(device.services.location.state.getState().isTracking).toBe(true);
  });

  it('shows the recording on another tab and leads back', async () => {
    await emitFixes(await startNavigation(), buildFixes(201));
    await pressControl('Activities', { role: 'tab' });

    await pressControl(/^Recording, 1.2 km/);

    expect(screen).toHavePathname('/navigate');
  });

  it('keeps recording when Stop is not confirmed', async () => {
    const device = await startNavigation();
    device.services.dialogs.response = false;

    await pressControl('Stop');

    expect(getRecordingState(device).recording.status).toBe('recording');
  });

  it('shows the summary on Stop and leads to the activity', async () => {
    const device = await startNavigation();
    await emitFixes(device, buildFixes(201));

    await pressControl('Stop');
    await pressControl('View activity');

    expect(screen).toHavePathname(`/activity/${getActivities(device)[0].id}`);
  });
});
