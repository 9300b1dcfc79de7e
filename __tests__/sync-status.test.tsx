import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ACTIVITY_ID } from '@/__tests__/support/activity-factories';
import { failRequest } from '@/__tests__/support/device';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/screen-actions';
import {
  createDevicePair,
  createSignedInDevice,
  getPlanTitles,
  saveActivity,
  savePlan,
  syncDevices,
  syncFirstPage,
} from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN } from '@/__tests__/support/sync-factories';
import { createInMemoryBackend } from '@/dev/backend/in-memory-backend';

describe('the sync status', () => {
  it('counts the changes that wait while offline', async () => {
    const { phone } = await createDevicePair();
    await savePlan(phone);

    await renderApp('/profile', phone);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('asks to sign in again when "Sync now" gets a 401', async () => {
    const { services } = await renderApp('/profile', await createSignedInDevice());
    services.backend.revokeTokens();

    await pressButton('Sync now');

    expect(await screen.findByText('Sign in again to sync')).toBeOnTheScreen();
  });

  it('shows why a record failed, and uploads it on retry', async () => {
    const device = await createSignedInDevice();
    const body = { results: [{ status: 'rejected', reason: 'invalid', detail: '' }], cursor: null };
    device.services.backend.setInterceptor(({ method }, respond) =>
      method === 'POST' ? { status: 200, body } : respond(),
    );
    await savePlan(device, { title: 'August huts' });
    await device.stores.sync.getState().syncNow();
    device.services.backend.setInterceptor(null);
    await renderApp('/profile', device);
    expect(screen.getByText('Plan · Has a detail we can’t store')).toBeOnTheScreen();

    await pressButton('Try again: August huts');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('advises deleting, not editing, when the account is full', async () => {
    const { phone } = await createDevicePair(createInMemoryBackend({ storageLimitBytes: 0 }));
    await savePlan(phone);
    await syncDevices(phone);

    await renderApp('/profile', phone);

    expect(screen.getByText(/Delete old activities/)).toBeOnTheScreen();
    expect(screen.queryByText(/Edit them/)).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('warns of unsynced changes before removing the data from the phone', async () => {
    const { phone } = await createDevicePair();
    await savePlan(phone);
    await renderApp('/profile', phone);

    await pressButton('Sign out');
    await pressButton('Remove from this phone');

    expect(await screen.findByText('Take your treks with you')).toBeOnTheScreen();
    expect(phone.services.dialogs.requests[1].message).toMatch(
      '1 change hasn’t synced and will be lost.',
    );
  });
});

describe('deleting the account and keeping its data', () => {
  async function openDeletionWithPartialTrack() {
    const { phone, tablet } = await createDevicePair(createInMemoryBackend({ pageSize: 2 }));
    await saveActivity(phone, 1001);
    await syncDevices(phone);
    await syncFirstPage(tablet);
    tablet.services.backend.setInterceptor(({ path }, respond) =>
      path === '/sync' ? failRequest() : respond(),
    );
    tablet.services.network.setOnline(true);
    await renderApp('/profile', tablet);
    await pressButton('Delete account');
    await fireEvent.changeText(await screen.findByLabelText('Password'), FIRST_LOGIN.password);
    return tablet;
  }

  it('first completes a partly downloaded track', async () => {
    const { services, stores } = await openDeletionWithPartialTrack();
    services.backend.setInterceptor(null);

    await pressButton('Delete my account');

    expect(await screen.findByText('Take your treks with you')).toBeOnTheScreen();
    expect((await stores.tracks.readPoints(ACTIVITY_ID)).length).toBe(1001);
  });

  it('deletes nothing if that download fails', async () => {
    const { services } = await openDeletionWithPartialTrack();

    await pressButton('Delete my account');

    expect(await screen.findByText(/Can’t reach Hutline/)).toBeOnTheScreen();
    expect(services.backend.requestLog).not.toContain('DELETE /account');
  });
});

describe('plan edits that lost a conflict', () => {
  async function createConflict() {
    const { phone, tablet } = await createDevicePair();
    await savePlan(phone, { title: 'Mine' });
    jest.useFakeTimers({ now: Date.now() + 1000 });
    await savePlan(tablet, { title: 'Theirs' });
    await syncDevices(tablet, phone);
    return phone;
  }

  async function renderConflict() {
    return renderApp('/plans', await createConflict());
  }

  it('can be kept as a copy', async () => {
    await renderConflict();

    await pressButton('Keep them as a copy');

    expect(await screen.findByText('Mine (copy)')).toBeOnTheScreen();
    expect(screen.getByText('Theirs')).toBeOnTheScreen();
  });

  it('count as unsynced changes when removing the data from the phone', async () => {
    const { services } = await renderApp('/profile', await createConflict());

    await pressButton('Sign out');
    await pressButton('Remove from this phone');

    expect(await screen.findByText('Take your treks with you')).toBeOnTheScreen();
    expect(services.dialogs.requests[1].message).toMatch('1 change hasn’t synced');
  });

  it('can be discarded', async () => {
    const device = await renderConflict();

    await pressButton('Discard');

    await waitFor(() =>
      expect(screen.queryByText(/changed on another device/)).not.toBeOnTheScreen(),
    );
    expect(getPlanTitles(device)).toEqual(['Theirs']);
  });
});
