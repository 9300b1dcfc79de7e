import { screen } from 'expo-router/testing-library';

import { emitFixes, openNavigate, startNavigation } from '@/__tests__/support/navigate-screen';
import { buildFix, buildFixes } from '@/__tests__/support/navigation-factories';
import {
  createPlanDevice,
  getActivities,
  getRecordingState,
} from '@/__tests__/support/recording-device';
import { restartApp } from '@/__tests__/support/render-app';
import { buildPoi } from '@/__tests__/support/route-factories';
import { advanceTime, pressButton, pressByRole } from '@/__tests__/support/screen-actions';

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
    await pressButton('Start');
    await emitFixes({ services }, [buildFix()]);

    await pressButton('Alerts can’t sound');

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

    await pressButton('Resume');

    expect(device.services.location.state.getState().isTracking).toBe(true);
  });

  it('shows the recording on another tab and leads back', async () => {
    await emitFixes(await startNavigation(), buildFixes(201));
    await pressByRole('tab', 'Activities');

    await pressButton(/^Recording, 1.2 km/);

    expect(screen).toHavePathname('/navigate');
  });

  it('keeps recording when Stop is not confirmed', async () => {
    const device = await startNavigation();
    device.services.dialogs.response = false;

    await pressButton('Stop');

    expect(getRecordingState(device).recording.status).toBe('recording');
  });

  it('shows the summary on Stop and leads to the activity', async () => {
    const device = await startNavigation();
    await emitFixes(device, buildFixes(201));

    await pressButton('Stop');
    await pressButton('View activity');

    expect(screen).toHavePathname(`/activity/${getActivities(device)[0].id}`);
  });
});

describe('Navigate after Stop at the end of a day', () => {
  async function recordEndOfDay(dayName, endKm) {
    const device = await openNavigate(await createPlanDevice());
    await pressButton('Change plan or day');
    await pressByRole('radio', dayName);
    await pressButton('Start');
    await emitFixes(
      device,
      buildFixes(11, (index) => ({ routeKm: endKm - 0.1 + index * 0.01 })),
    );
    await pressButton('Stop');
    return device;
  }

  it('opens an undated plan on the following day', async () => {
    await restartApp('/navigate', await recordEndOfDay(/Day 2/, 30));

    expect(await screen.findByRole('heading', { name: 'Day 3' })).toBeOnTheScreen();
  });

  it('does not offer to mark the trek as done before its last day', async () => {
    await recordEndOfDay(/Day 2/, 30);

    expect(await screen.findByText('Hike saved')).toBeOnTheScreen();
    expect(screen.queryByText('Mark trek as done')).not.toBeOnTheScreen();
  });

  it('marks the trek as done at its end when under 90% was tracked', async () => {
    await recordEndOfDay(/Day 3/, 45);

    await pressButton('Mark trek as done');

    expect(screen.getByText('Trek completed')).toBeOnTheScreen();
  });
});
