import { useRouter } from 'expo-router';

import { usePickGpxFile } from '@/components/gpx/use-pick-gpx-file';

/** Returns `importGpx`, which opens the file picker and then the preview. */
export function useImportGpx(): () => void {
  const router = useRouter();
  const pickGpxFile = usePickGpxFile();

  return async () => {
    if (await pickGpxFile()) router.push('/import-gpx');
  };
}
