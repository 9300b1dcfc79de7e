import { screen } from 'expo-router/testing-library';

import { saveOneHourActivity } from '@/__tests__/support/activity-factories';
import { createDevice } from '@/__tests__/support/device';
import { renderApp, restartApp } from '@/__tests__/support/render-app';
import { pressButton, pressByRole } from '@/__tests__/support/screen-actions';

async function selectOption(setting: RegExp, option: RegExp) {
  await pressButton(setting);
  await pressByRole('radio', option);
}

describe('profile', () => {
  it('applies imperial units to other screens', async () => {
    const device = await createDevice();
    await saveOneHourActivity(device, { ascentM: 1000 });
    await renderApp('/profile', device);
    await selectOption(/Units/, /Imperial/);
    await pressByRole('tab', 'Activities');
    expect(await screen.findByText(/↑ 3,281 ft/)).toBeOnTheScreen();
  });

  it('keeps the appearance after a restart', async () => {
    const device = await renderApp('/profile');
    await selectOption(/Appearance/, /Dark/);
    await restartApp('/profile', device);
    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });

  it('follows the language of the device', async () => {
    await renderApp('/profile', await createDevice({ languageTag: 'fr-CH' }));
    expect(screen.getByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  });

  it('reports a setting that could not be written', async () => {
    const { services } = await renderApp('/profile');
    services.disk.freeBytes = 0;
    await selectOption(/Units/, /Imperial/);
    expect(await screen.findByText('Your latest changes aren’t saved')).toBeOnTheScreen();
  });
});
