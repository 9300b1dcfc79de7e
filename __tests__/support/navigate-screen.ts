import { act } from 'expo-router/testing-library';

import { pressButton } from '@/__tests__/support/screen-actions';

import { START_MS } from './navigation-factories';
import { createPlanDevice } from './recording-device';
import { renderApp } from './render-app';

export async function openNavigate(device) {
  await device.stores.settings.getState().update({ hasAcceptedNavigationNotice: true });
  await renderApp('/navigate', device);
  jest.setSystemTime(START_MS);
  return device;
}

export async function startNavigation(options) {
  const device = await openNavigate(await createPlanDevice(options));
  await pressButton('Start');
  return device;
}

export function emitFixes({ services }, fixes) {
  return act(() => services.location.emitFixes(fixes));
}
