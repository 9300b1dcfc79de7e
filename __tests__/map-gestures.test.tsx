import { act, renderAsync, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import type { GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDevice } from '@/__tests__/support/device';
import { buildPoint, buildViewport } from '@/__tests__/support/geo-factories';
import { inspectWorklets } from '@/__tests__/support/inspect-worklets';
import { advanceTime } from '@/__tests__/support/screen-actions';
import { ElevationProfile } from '@/components/charts/elevation-profile';
import { DraggableHandles } from '@/components/map/draggable-handles';
import type { MapHandle } from '@/components/map/map-types';
import { RouteMap } from '@/components/map/route-map';
import { AppProviders } from '@/components/shell/app-providers';
import { createRouteLine } from '@/lib/geo/route-line';

const FRAME_MS = 16;
/** 10 km due east. At zoom 12 a point is 38.2 m. */
const line = createRouteLine(
  Array.from({ length: 50_001 }, (_, index) => buildPoint(index / 5, 0, 1000)),
);

beforeEach(() => jest.useFakeTimers());

/** Returns a mock that is called for each later commit. */
async function renderProfiled(element: ReactElement) {
  const { stores } = await createDevice();
  const platformComponents = { PlatformMap: null, DatePicker: () => null };
  const onCommit = jest.fn();
  await renderAsync(
    <AppProviders dependencies={{ stores, platformComponents }}>
      <Profiler id="gesture" onRender={onCommit}>
        {element}
      </Profiler>
    </AppProviders>,
  );
  return onCommit.mockClear();
}

function buildHandles(overrides: Partial<MapHandle> = {}) {
  const handle: MapHandle = {
    id: 'end',
    icon: 'bed-outline',
    tone: 'primary',
    line,
    km: 2,
    rangeKm: { startKm: 1, endKm: 9 },
    accessibilityLabel: 'End of the day',
    valueText: 'km 2',
    onDrag: jest.fn(),
    onDrop: jest.fn(),
    onStep: jest.fn(),
    ...overrides,
  };
  return <DraggableHandles handles={[handle]} viewport={buildViewport(12)} />;
}

function buildProfile(onScrub = jest.fn()) {
  return <ElevationProfile line={line} variant="compact" onScrub={onScrub} />;
}

function getGesture(testId: string) {
  return getByGestureTestId(testId) as GestureType;
}

type CallbackName = 'onBegin' | 'onStart' | 'onUpdate' | 'onEnd';

/** Unlike `fireGestureHandler`, this leaves the gesture active, so that time can pass during it. */
function fireGestureEvent(testId: string, callbackName: CallbackName, x: number) {
  const event = { x, absoluteX: x, absoluteY: 0 } as never;
  return act(async () => getGesture(testId).handlers[callbackName]?.(event, true));
}

/** Moves a finger right by one point in each frame, and holds it there. */
async function startDrag(testId: string, frameCount: number) {
  await fireGestureEvent(testId, 'onBegin', 0);
  await fireGestureEvent(testId, 'onStart', 0);
  for (let x = 1; x <= frameCount; x++) {
    await fireGestureEvent(testId, 'onUpdate', x);
    await advanceTime(FRAME_MS);
  }
}

describe.each([
  { testId: 'map-handle-end', buildElement: buildHandles },
  { testId: 'chart-scrub', buildElement: buildProfile },
])('the $testId gesture', ({ testId, buildElement }) => {
  it('commits at its start and 8 times a second, not in each frame', async () => {
    const onCommit = await renderProfiled(buildElement());

    await startDrag(testId, 100);

    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(14);
  });

  it('calls only worklets', async () => {
    await renderProfiled(buildElement());

    expect(inspectWorklets(getGesture(testId)).nonWorkletCalls).toEqual([]);
  });

  it('does not copy a 50,000-point line to the UI thread', async () => {
    await renderProfiled(buildElement());

    expect(inspectWorklets(getGesture(testId)).objectCount).toBeLessThan(2000);
  });
});

describe('a pinch', () => {
  it('calls only worklets', async () => {
    const camera = { kind: 'fit', bbox: line.bbox } as const;
    await renderProfiled(<RouteMap lines={[]} markers={[]} camera={camera} />);

    expect(inspectWorklets(getGesture('map-pinch')).nonWorkletCalls).toEqual([]);
  });
});

describe('a dragged handle', () => {
  it('reports 8 times a second', async () => {
    const onDrag = jest.fn();
    await renderProfiled(buildHandles({ onDrag }));

    await startDrag('map-handle-end', 100);

    expect(onDrag).toHaveBeenCalledTimes(12);
  });

  it('reports where a resting finger stopped', async () => {
    const onDrag = jest.fn();
    await renderProfiled(buildHandles({ onDrag }));

    await startDrag('map-handle-end', 10);
    await advanceTime(200);

    expect(onDrag).toHaveBeenLastCalledWith(expect.closeTo(2.382));
  });

  it('reports the drop, and no drag after it', async () => {
    const onMove = jest.fn();
    await renderProfiled(buildHandles({ onDrag: onMove, onDrop: onMove }));

    await startDrag('map-handle-end', 3);
    await fireGestureEvent('map-handle-end', 'onEnd', 10);
    await advanceTime(200);

    expect(onMove.mock.calls).toEqual([[expect.closeTo(2.382), expect.closeTo(0.382)]]);
  });
});

describe('a scrubbed chart', () => {
  it('shows the values under a resting finger', async () => {
    await renderProfiled(buildProfile());

    await startDrag('chart-scrub', 84);
    await advanceTime(200);

    expect(screen.getByText('2.5 km · 1,000 m')).toBeOnTheScreen();
  });

  it('reports nothing after the finger lifts', async () => {
    const onScrub = jest.fn();
    await renderProfiled(buildProfile(onScrub));

    await startDrag('chart-scrub', 20);
    await fireGestureEvent('chart-scrub', 'onEnd', 20);
    await advanceTime(200);

    expect(onScrub).toHaveBeenLastCalledWith(null);
  });
});
