import { screen, waitFor } from 'expo-router/testing-library';

import { createDevice } from '@/__tests__/support/device';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton, pressByRole } from '@/__tests__/support/screen-actions';

describe('paywall', () => {
  it('states the price and renewal terms of the selected product', async () => {
    await renderApp('/paywall');
    await pressByRole('radio', /Monthly/);
    expect(screen.getByText(/€5.99 a month, renewed automatically/)).toBeOnTheScreen();
  });

  it('returns to the previous screen after a purchase', async () => {
    await renderApp('/profile');
    await pressButton(/Hutline Premium/);
    await pressButton('Buy Premium');
    expect(await screen.findByText(/Paid until/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/profile');
  });

  it('explains a failed purchase', async () => {
    const { services } = await renderApp('/paywall');
    services.billing.controls.setState({ outcome: 'failed' });
    await pressButton('Buy Premium');
    expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  });

  it('loads the prices on retry after the store was unreachable', async () => {
    const device = await createDevice();
    device.services.billing.controls.setState({ outcome: 'unreachable' });
    await renderApp('/paywall', device);
    device.services.billing.controls.setState({ outcome: 'success' });
    await pressButton('Try again');
    expect(await screen.findByText('€29.99')).toBeOnTheScreen();
  });

  it('restores a purchase made on another phone', async () => {
    const { services, stores } = await renderApp('/paywall');
    await services.billing.purchase('premium.monthly');
    await pressButton('Restore');
    await waitFor(() => expect(stores.entitlement.getState().isPremium).toBe(true));
  });

  it('shows the terms in the app', async () => {
    await renderApp('/paywall');
    await pressButton('Terms');
    expect(await screen.findByText('Payment and renewal')).toBeOnTheScreen();
  });
});
