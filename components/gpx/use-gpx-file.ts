import { useStore } from 'zustand';

import { findRouteCandidates, type RouteCandidate } from '@/lib/custom-route/route-candidates';
import { GpxError, type GpxErrorCode } from '@/lib/gpx/gpx-error';
import type { GpxDocument } from '@/lib/gpx/gpx-types';
import { readGpxFile } from '@/lib/gpx/read-gpx-file';
import type { PickedFile } from '@/services/file-picker';
import { useStores } from '@/stores/stores-context';
import { useAsyncResult } from '@/stores/use-async-result';

export interface GpxFile {
  fileName: string;
  document: GpxDocument;
  candidates: RouteCandidate[];
}

export type GpxFileFailure = GpxErrorCode | 'unreadable';

export type GpxFileState =
  | { status: 'none' }
  | { status: 'loading' }
  | { status: 'error'; fileName: string; failure: GpxFileFailure }
  | { status: 'ready'; file: GpxFile };

/** A frame callback runs before its frame is painted, and a timer set from it runs after. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** For a large file, each step blocks JavaScript for seconds, so the screen updates before it. */
async function loadGpxFile(pickedFile: PickedFile): Promise<GpxFile> {
  await waitForPaint();
  const document = await readGpxFile(pickedFile);
  await waitForPaint();
  return { fileName: pickedFile.name, document, candidates: findRouteCandidates(document) };
}

/** Reads the store's `pickedFile`. The state returns to `loading` when another file is picked. */
export function useGpxFile(): GpxFileState {
  const pickedFile = useStore(useStores().customRoutes, (state) => state.pickedFile);
  const result = useAsyncResult(pickedFile, async () => pickedFile && loadGpxFile(pickedFile));

  if (!pickedFile) return { status: 'none' };
  if (result.status === 'error') {
    const failure = result.error instanceof GpxError ? result.error.code : 'unreadable';
    return { status: 'error', fileName: pickedFile.name, failure };
  }
  const file = result.status === 'ready' ? result.value : null;
  return file ? { status: 'ready', file } : { status: 'loading' };
}
