import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/document-screen';

export default function TermsRoute(): ReactElement {
  return <DocumentScreen document="terms" />;
}
