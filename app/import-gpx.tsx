import type { ReactElement } from 'react';

import { ImportGpxScreen } from '@/components/gpx/import-gpx-screen';

export default function ImportGpxRoute(): ReactElement {
  return <ImportGpxScreen />;
}
