import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportGpx } from '@/components/gpx/use-import-gpx';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export function RouteListFooter(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const importGpx = useImportGpx();
  return (
    <ListGroup>
      <ListRow
        hasChevron
        icon="file-import-outline"
        title={t('discover.importTitle')}
        subtitle={t('discover.importHint')}
        onPress={importGpx}
      />
      <ListRow
        hasChevron
        icon="heart-outline"
        tone="primary"
        title={t('discover.preferencesTitle')}
        subtitle={t('discover.preferencesHint')}
        onPress={() => router.navigate('/preferences')}
      />
    </ListGroup>
  );
}
