import { useState } from 'react';

import type { RouteMapHandle } from '@/components/map/map-types';
import {
  applyCameraRequest,
  createCameraState,
  zoomCamera,
  type CameraRequest,
  type CameraState,
} from '@/lib/map/camera-state';
import type { Viewport } from '@/lib/map/viewport';

interface CameraActions extends RouteMapHandle {
  setViewport(viewport: Viewport): void;
  markMovedByUser(): void;
}

export function useMapCamera(request: CameraRequest): [CameraState, CameraActions] {
  const [storedState, setState] = useState(() => createCameraState(request));
  const state = applyCameraRequest(storedState, request);
  if (state !== storedState) setState(state);

  const actions: CameraActions = {
    recenter: () => setState((current) => createCameraState(current.request)),
    zoomBy: (zoomDelta) => setState((current) => zoomCamera(current, zoomDelta)),
    setViewport: (viewport) => setState((current) => ({ ...current, viewport })),
    markMovedByUser: () =>
      setState((current) =>
        current.isMovedByUser ? current : { ...current, isMovedByUser: true },
      ),
  };
  return [state, actions];
}
