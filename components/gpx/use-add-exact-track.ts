import { useRouter } from 'expo-router';

import { usePickGpxFile } from '@/components/gpx/use-pick-gpx-file';

/** Returns `addExactTrack`, which opens the file picker and then the preview. */
export function useAddExactTrack(routeId: string): () => void {
  const router = useRouter();
  const pickGpxFile = usePickGpxFile();

  return async () => {
    if (await pickGpxFile()) router.push(`/route/${routeId}/exact-track`);
  };
}
