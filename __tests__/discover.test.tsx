import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPreferences } from '@/stores/get-preferences';

import { createDevice } from './support/device';
import { buildCatalog, buildPreferences } from './support/discover-factories';
import { renderApp, restartApp } from './support/render-app';

const routeDetails = buildCatalog();
const ROUTE_NAME_PATTERN = new RegExp(`^(${routeDetails.map(({ name }) => name).join('|')})$`);
const RANKED_NAMES = ['July Circuit', 'Expert Ridge', 'Long Traverse', 'Spring Coast'];

async function renderDiscover({ url = '/', languageTag = 'en-GB' } = {}) {
  const device = await createDevice({ routeDetails, languageTag });
  await device.stores.records.preferences.getState().save('preferences', buildPreferences());
  return renderApp(url, device);
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

function getListedNames() {
  return screen.queryAllByText(ROUTE_NAME_PATTERN).map(({ props }) => props.children);
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

async function completePickers() {
  const device = await renderApp('/', await createDevice({ routeDetails, isOnboarded: false }));
  await pressControl('radio', '5–8 days');
  await pressControl('checkbox', 'July');
  await pressControl('button', 'Continue');
  await pressControl('button', 'Continue');
  await pressControl('radio', 'Hard');
  await pressControl('button', 'Continue');
  return device;
}

describe('acceptance 1: onboarding ranks Discover', () => {
  it('lists only the routes that score above 0, best first', async () => {
    await completePickers();

    await pressControl('button', 'I understand');

    expect(getListedNames()).toEqual(RANKED_NAMES);
  });

  it('keeps the preferences after a restart', async () => {
    const device = await completePickers();
    await pressControl('button', 'I understand');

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

    await pressControl('button', 'Back');

    expect(screen.getByRole('radio', { name: 'Hard' })).toBeChecked();
  });
});

describe('acceptance 2: filters that match nothing', () => {
  async function filterByDecember() {
    await renderDiscover();
    await pressControl('button', 'Filters');
    await pressControl('checkbox', 'December');
    await pressControl('button', 'No treks match');
  }

  it('shows the empty message', async () => {
    await filterByDecember();

    expect(screen.getByText('No routes match — loosen filters')).toBeOnTheScreen();
    expect(getListedNames()).toEqual([]);
  });

  it('restores the full list on reset', async () => {
    await filterByDecember();

    await pressControl('button', 'Reset filters');

    expect(getListedNames()).toEqual(RANKED_NAMES);
  });
});

describe('acceptance 3: comparing routes', () => {
  async function selectThreeRoutes() {
    await renderDiscover();
    await pressControl('button', 'Compare');
    for (const name of [/July Circuit/, /Long Traverse/, /Spring Coast/]) {
      await pressControl('checkbox', name);
    }
  }

  it('shows distance, ascent, days and best months side by side', async () => {
    await selectThreeRoutes();

    await pressControl('button', 'Compare 3 treks');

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

    await pressControl('checkbox', /Expert Ridge/);

    expect(screen.getByText('You can compare up to 3 treks. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Expert Ridge/ })).not.toBeChecked();
  });

  it('accepts another route once one is removed', async () => {
    await selectThreeRoutes();
    await pressControl('button', 'Remove Spring Coast from the comparison');

    await pressControl('checkbox', /Expert Ridge/);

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
    await pressControl('button', 'Fitness');

    await pressControl('radio', 'Low');

    expect(screen.getByRole('button', { name: 'Show 1 trek' })).toBeOnTheScreen();
  });

  it('lists a saved trek after a restart', async () => {
    const device = await renderDiscover();
    await pressControl('button', 'Save Long Traverse');
    await restartApp('/', device);

    await pressControl('checkbox', 'Saved');

    expect(getListedNames()).toEqual(['Long Traverse']);
  });

  it('explains the saved list once its last trek is removed', async () => {
    await renderDiscover();
    await pressControl('button', 'Save Long Traverse');
    await pressControl('checkbox', 'Saved');

    await pressControl('button', 'Remove Long Traverse from saved treks');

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

    await pressControl('link', /July Circuit/);
    await pressControl('button', 'Plan this trek');

    expect(services.backend.requestLog).toEqual([]);
  });
});

describe('Trek preferences', () => {
  it('saves a change at once', async () => {
    const { stores } = await renderDiscover({ url: '/preferences' });

    await pressControl('checkbox', 'Coast');

    expect(getPreferences(stores.records).landscapes).toEqual(['mountains', 'coast']);
  });

  it('raises maxDays when minDays passes it', async () => {
    const { stores } = await renderDiscover({ url: '/preferences' });

    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await pressControl('button', 'Increase: At least');
    }

    expect(getPreferences(stores.records)).toMatchObject({ minDays: 9, maxDays: 9 });
  });
});
