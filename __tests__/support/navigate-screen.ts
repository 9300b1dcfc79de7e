import { act } from 'expo-router/testing-library';

import { START_MS } from '@/__tests__/support/navigation-factories';
import { createPlanDevice } from '@/__tests__/support/recording-device';
import { renderApp } from '@/__tests__/support/render-app';
import { pressButton } from '@/__tests__/support/screen-actions';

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
