import type { ReactElement } from 'react';

import { OfflineMapsScreen } from '@/components/offline/offline-maps-screen';

export default function OfflineMapsRoute(): ReactElement {
  return <OfflineMapsScreen />;
}
