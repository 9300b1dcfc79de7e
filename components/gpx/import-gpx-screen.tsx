import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GpxFileScreen } from '@/components/gpx/gpx-file-screen';
import { ImportPreview } from '@/components/gpx/import-preview';

export function ImportGpxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GpxFileScreen
      title={t('gpx.import.title')}
      emptyTitle={t('gpx.import.emptyTitle')}
      emptyMessage={t('gpx.import.emptyMessage')}
      renderFile={(file) => <ImportPreview file={file} />}
    />
  );
}
