import { act, fireEvent, screen } from '@testing-library/react-native';

import { CUSTOM_ROUTE_FIXTURE } from '@/__tests__/support/custom-route-fixture';
import { createDevice } from '@/__tests__/support/device';
import { buildPreferences } from '@/__tests__/support/discover-factories';
import { renderApp, restartApp } from '@/__tests__/support/render-app';
import {
  buildId,
  buildPoi,
  buildRouteDetail,
  ROUTE_ID,
  type RouteOptions,
} from '@/__tests__/support/route-factories';
import { advanceTime, pressButton, pressByRole } from '@/__tests__/support/screen-actions';
import { MONTHS } from '@/lib/catalog/route-traits';

async function renderRoute(options: RouteOptions = {}, preferences = buildPreferences()) {
  const device = await createDevice({ routeDetails: [buildRouteDetail(options)] });
  await device.stores.records.preferences.getState().save('preferences', preferences);
  return renderApp(`/route/${ROUTE_ID}`, device);
}

describe('acceptance 4: "Plan this trek"', () => {
  it('adds a draft to the Plans list', async () => {
    const device = await renderRoute();
    await pressButton('Plan this trek');

    await restartApp('/plans', device);

    expect(screen.getByRole('button', { name: /North Ridge Trail/ })).toHaveTextContent(/Draft/);
  });

  it('copies the stages of the route', async () => {
    const { stores } = await renderRoute({ stageEndKms: [12, 30, 41] });

    await pressButton('Plan this trek');

    const [plan] = Object.values(stores.records.plan.getState().items);
    expect(plan.stages).toMatchObject([
      { startKm: 0, endKm: 12 },
      { startKm: 12, endKm: 30 },
      { startKm: 30, endKm: 41 },
    ]);
  });

  it('creates one plan on a double tap', async () => {
    const { stores } = await renderRoute();
    const button = screen.getByRole('button', { name: 'Plan this trek' });

    fireEvent.press(button);
    await advanceTime(100);
    await act(async () => fireEvent.press(button));

    expect(Object.keys(stores.records.plan.getState().items)).toHaveLength(1);
  });
});

describe('Route detail', () => {
  it('gives each stage a walking time for the fitness of the hiker', async () => {
    await renderRoute({}, buildPreferences({ fitness: 'low' }));

    expect(
      screen.getByRole('button', { name: /^Day 2, Hut 15 → Hut 30, .*5\sh\s38$/ }),
    ).toBeOnTheScreen();
  });

  it('marks the ascent of an outline as approximate', async () => {
    await renderRoute({ lineToleranceM: 800 });

    expect(screen.getByLabelText('Ascent: ≈1,800 m')).toBeOnTheScreen();
  });

  it('explains what lowers the match', async () => {
    await renderRoute({ difficulty: 'expert' });

    expect(screen.getByText('2 days shorter than you wanted')).toBeOnTheScreen();
    expect(screen.getByText('Harder than you chose')).toBeOnTheScreen();
  });

  describe('weather', () => {
    const weather = MONTHS.map((month) => ({
      routeId: ROUTE_ID,
      month,
      highC: 20,
      lowC: 0,
      rainDays: 9,
    }));

    it('is labelled as typical conditions', async () => {
      await renderRoute({ weather });

      expect(screen.getByText('Typical conditions, not a forecast')).toBeOnTheScreen();
    });

    it('follows imperial units', async () => {
      await renderRoute({ weather }, buildPreferences({ units: 'imperial' }));

      expect(
        screen.getByLabelText(
          'July: high 68 °F, low 32 °F, days with rain or snow: 9, recommended',
        ),
      ).toBeOnTheScreen();
    });
  });

  it('says how to reach a transport stop', async () => {
    await renderRoute({
      pois: [buildPoi({ type: 'transport', routeKm: 0, bookingNote: 'Bus from Sion.' })],
    });

    expect(screen.getByText('Start · Bus from Sion.')).toBeOnTheScreen();
  });

  it('lists the POIs of the chosen type', async () => {
    await renderRoute({
      pois: [buildPoi(), buildPoi({ type: 'water', name: 'Cold Spring', routeKm: 20 })],
    });

    await pressByRole('radio', 'Water · 1');

    expect(screen.getByText('Cold Spring')).toBeOnTheScreen();
    expect(screen.queryByText('Hut 10')).toBeNull();
  });

  it('reveals the rest of a long POI list on request', async () => {
    await renderRoute({ pois: [1, 2, 3, 4, 5, 6, 7, 8].map((routeKm) => buildPoi({ routeKm })) });

    await pressButton('Show 3 more');

    expect(screen.getByText('Hut 8')).toBeOnTheScreen();
  });

  it('opens the card of a POI', async () => {
    await renderRoute({ pois: [buildPoi({ bookingNote: 'Cash only.' })] });

    await pressButton(/^Hut 10/);

    expect(screen.getByText('Cash only.')).toBeOnTheScreen();
  });

  it('opens the official website', async () => {
    const { services } = await renderRoute({ officialUrl: 'https://www.example.org/trail' });

    await pressByRole('link', /Official website/);

    expect(services.links.openedTargets).toEqual(['https://www.example.org/trail']);
  });

  it('warns that a sample is fictional', async () => {
    await renderRoute({ isSample: true });

    expect(screen.getByText(/This trek is fictional/)).toBeOnTheScreen();
  });

  it('reports an unknown route id', async () => {
    await renderApp(`/route/${buildId(404)}`);

    expect(await screen.findByText('This trek couldn’t be opened')).toBeOnTheScreen();
  });
});

describe('Route detail of a GPX trek without altitudes', () => {
  async function renderCustomRoute() {
    const device = await createDevice();
    const { id, points, data } = CUSTOM_ROUTE_FIXTURE;
    await device.stores.tracks.writePoints(id, points);
    await device.stores.records.customRoute.getState().save(id, data);
    await renderApp(`/route/${id}`, device);
    await screen.findByText('Your GPX trek · One way');
  }

  it('shows the ascent as unknown, not as 0', async () => {
    await renderCustomRoute();

    expect(screen.getByLabelText('Ascent: –')).toBeOnTheScreen();
  });

  it('shows no match, difficulty or season', async () => {
    await renderCustomRoute();

    expect(screen.queryByText(/% match|Moderate|When to go/)).toBeNull();
  });
});
