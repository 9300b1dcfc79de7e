import { act, fireEvent, screen } from 'expo-router/testing-library';

import { START_MS } from './navigation-factories';
import { createPlanDevice } from './recording-device';
import { renderApp } from './render-app';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, { role = 'button', container = screen } = {}) {
  fireEvent.press(await container.findByRole(role, { name }));
  await advanceTime(50);
}

export async function openNavigate(device) {
  await device.stores.settings.getState().update({ hasAcceptedNavigationNotice: true });
  await renderApp('/navigate', device);
  jest.setSystemTime(START_MS);
  return device;
}

export async function startNavigation(options) {
  const device = await openNavigate(await createPlanDevice(options));
  await pressControl('Start');
  return device;
}

export function emitFixes({ services }, fixes) {
  return act(() => services.location.emitFixes(fixes));
}
