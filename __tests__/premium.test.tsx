import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createDevice } from './support/device';
import { renderApp } from './support/render-app';

describe('paywall', () => {
  it('states the price and renewal terms of the selected product', async () => {
    await renderApp('/paywall');
    fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
    expect(screen.getByText(/€5.99 a month, renewed automatically/)).toBeOnTheScreen();
  });

  it('returns to the previous screen after a purchase', async () => {
    await renderApp('/profile');
    fireEvent.press(screen.getByRole('button', { name: /Hutline Premium/ }));
    fireEvent.press(await screen.findByRole('button', { name: 'Buy Premium' }));
    expect(await screen.findByText(/Paid until/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/profile');
  });

  it('explains a failed purchase', async () => {
    const { services } = await renderApp('/paywall');
    services.billing.controls.setState({ outcome: 'failed' });
    fireEvent.press(screen.getByRole('button', { name: 'Buy Premium' }));
    expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
  });

  it('loads the prices on retry after the store was unreachable', async () => {
    const device = await createDevice();
    device.services.billing.controls.setState({ outcome: 'unreachable' });
    await renderApp('/paywall', device);
    device.services.billing.controls.setState({ outcome: 'success' });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('€29.99')).toBeOnTheScreen();
  });

  it('restores a purchase made on another phone', async () => {
    const { services, stores } = await renderApp('/paywall');
    await services.billing.purchase('premium.monthly');
    fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
    await waitFor(() => expect(stores.entitlement.getState().isPremium).toBe(true));
  });

  it('shows the terms in the app', async () => {
    await renderApp('/paywall');
    fireEvent.press(screen.getByRole('button', { name: 'Terms' }));
    expect(await screen.findByText('Payment and renewal')).toBeOnTheScreen();
  });
});
