import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/document-screen';

export default function PrivacyRoute(): ReactElement {
  return <DocumentScreen document="privacy" />;
}
