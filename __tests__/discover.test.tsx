import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDevice } from '@/__tests__/support/device';
import { buildCatalog, buildPreferences } from '@/__tests__/support/discover-factories';
import { renderApp, restartApp } from '@/__tests__/support/render-app';
import { getNativeRole, pressButton, pressByRole } from '@/__tests__/support/screen-actions';
import { getPreferences } from '@/stores/get-preferences';

const routeDetails = buildCatalog();
const ROUTE_NAME_PATTERN = new RegExp(`^(${routeDetails.map(({ name }) => name).join('|')})$`);
const RANKED_NAMES = ['July Circuit', 'Expert Ridge', 'Long Traverse', 'Spring Coast'];

async function renderDiscover({ url = '/', languageTag = 'en-GB' } = {}) {
  const device = await createDevice({ routeDetails, languageTag });
  await device.stores.records.preferences.getState().save('preferences', buildPreferences());
  return renderApp(url, device);
}

function getListedNames() {
  return screen.queryAllByText(ROUTE_NAME_PATTERN).map(({ props }) => props.children);
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole(getNativeRole('searchbox')), query);
}

async function completePickers() {
  const device = await renderApp('/', await createDevice({ routeDetails, isOnboarded: false }));
  await pressByRole('radio', '5–8 days');
  await pressByRole('checkbox', 'July');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressByRole('radio', 'Hard');
  await pressButton('Continue');
  return device;
}

describe('acceptance 1: onboarding ranks Discover', () => {
  it('lists only the routes that score above 0, best first', async () => {
    await completePickers();

    await pressButton('I understand');

    expect(getListedNames()).toEqual(RANKED_NAMES);
  });

  it('keeps the preferences after a restart', async () => {
    const device = await completePickers();
    await pressButton('I understand');

    const { stores } = await restartApp('/', device);

    expect(getPreferences(stores.records)).toMatchObject({
      minDays: 5,
      maxDays: 8,
      months: [7],
      difficulty: ['easy', 'moderate', 'hard'],
    });
  });

  it('starts again when the safety notice was not accepted', async () => {
    await restartApp('/', await completePickers());

    expect(screen.getByText('When can you get away?')).toBeOnTheScreen();
  });

  it('keeps a choice when the hiker goes back', async () => {
    await completePickers();

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Hard' })).toBeChecked();
  });
});

describe('acceptance 2: filters that match nothing', () => {
  async function filterByDecember() {
    await renderDiscover();
    await pressButton('Filters');
    await pressByRole('checkbox', 'December');
    await pressButton('No treks match');
  }

  it('shows the empty message', async () => {
    await filterByDecember();

    expect(screen.getByText('No routes match — loosen filters')).toBeOnTheScreen();
    expect(getListedNames()).toEqual([]);
  });

  it('restores the full list on reset', async () => {
    await filterByDecember();

    await pressButton('Reset filters');

    expect(getListedNames()).toEqual(RANKED_NAMES);
  });
});

describe('acceptance 3: comparing routes', () => {
  async function selectThreeRoutes() {
    await renderDiscover();
    await pressButton('Compare');
    for (const name of [/July Circuit/, /Long Traverse/, /Spring Coast/]) {
      await pressByRole('checkbox', name);
    }
  }

  it('shows distance, ascent, days and best months side by side', async () => {
    await selectThreeRoutes();

    await pressButton('Compare 3 treks');

    for (const expectedRow of [
      'Distance. July Circuit: 45 km; Long Traverse: 75 km; Spring Coast: 20 km',
      'Ascent. July Circuit: 1,800 m; Long Traverse: 3,000 m; Spring Coast: 800 m',
      'Days. July Circuit: 6; Long Traverse: 12; Spring Coast: 5',
      'Best months. July Circuit: Jul–Sep; Long Traverse: Jul–Sep; Spring Coast: Mar–May',
    ]) {
      expect(screen.getByLabelText(expectedRow)).toBeOnTheScreen();
    }
  });

  it('refuses a fourth route with a message', async () => {
    await selectThreeRoutes();

    await pressByRole('checkbox', /Expert Ridge/);

    expect(screen.getByText('You can compare up to 3 treks. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Expert Ridge/ })).not.toBeChecked();
  });

  it('accepts another route once one is removed', async () => {
    await selectThreeRoutes();
    await pressButton('Remove Spring Coast from the comparison');

    await pressByRole('checkbox', /Expert Ridge/);

    expect(screen.getByRole('checkbox', { name: /Expert Ridge/ })).toBeChecked();
  });
});

describe('Discover', () => {
  it('finds a route that scores 0 by its name', async () => {
    await renderDiscover();

    enterQuery('winter');

    expect(getListedNames()).toEqual(['Winter Epic']);
  });

  it('searches the country in the language of the device', async () => {
    await renderDiscover({ languageTag: 'fr-FR' });

    enterQuery('espagne');

    expect(getListedNames()).toEqual(['Spring Coast']);
  });

  it('counts the results while the filter sheet is open', async () => {
    await renderDiscover();
    await pressButton('Fitness');

    await pressByRole('radio', 'Low');

    expect(screen.getByRole('button', { name: 'Show 1 trek' })).toBeOnTheScreen();
  });

  it('announces the result count to a screen reader', async () => {
    await renderDiscover();
    await pressButton('Fitness');

    await pressByRole('radio', 'Low');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Show 1 trek');
  });

  it('lists a saved trek after a restart', async () => {
    const device = await renderDiscover();
    await pressButton('Save Long Traverse');
    await restartApp('/', device);

    await pressByRole('checkbox', 'Saved');

    expect(getListedNames()).toEqual(['Long Traverse']);
  });

  it('explains the saved list once its last trek is removed', async () => {
    await renderDiscover();
    await pressButton('Save Long Traverse');
    await pressByRole('checkbox', 'Saved');

    await pressButton('Remove Long Traverse from saved treks');

    expect(screen.getByText('No saved treks yet')).toBeOnTheScreen();
  });

  it('keeps the results under a banner when offline', async () => {
    const { services } = await renderDiscover();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual(RANKED_NAMES);
  });

  it('makes no backend request for a guest who opens and plans a trek', async () => {
    const { services } = await renderDiscover();

    await pressByRole('link', /July Circuit/);
    await pressButton('Plan this trek');

    expect(services.backend.requestLog).toEqual([]);
  });
});

describe('Trek preferences', () => {
  it('saves a change at once', async () => {
    const { stores } = await renderDiscover({ url: '/preferences' });

    await pressByRole('checkbox', 'Coast');

    expect(getPreferences(stores.records).landscapes).toEqual(['mountains', 'coast']);
  });

  it('raises maxDays when minDays passes it', async () => {
    const { stores } = await renderDiscover({ url: '/preferences' });

    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await pressButton('Increase: At least');
    }

    expect(getPreferences(stores.records)).toMatchObject({ minDays: 9, maxDays: 9 });
  });
});
