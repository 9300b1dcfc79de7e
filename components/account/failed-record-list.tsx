import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/format/join-details';
import type { FailedRecord } from '@/lib/sync/sync-summary';
import { useStores } from '@/stores/stores-context';

function FailedRecordRow({ record }: { record: FailedRecord }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useStores();
  const typeName = t(`account.failed.type.${record.type}`);
  const reason = t(`account.failed.reason.${record.reason}`);
  const name = record.name ?? typeName;
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={name}
      subtitle={joinDetails([record.name && typeName, reason])}
      action={
        <IconButton
          icon="refresh"
          label={t('account.failed.retryItem', { name })}
          onPress={() => sync.getState().retryRecord(record)}
        />
      }
    />
  );
}

export function FailedRecordList({
  failedRecords,
}: {
  failedRecords: FailedRecord[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (failedRecords.length === 0) return null;
  const isStorageFull = failedRecords.some(({ reason }) => reason === 'storageFull');
  return (
    <ListGroup
      title={t('account.failed.title')}
      footnote={t(isStorageFull ? 'account.failed.storageFullFootnote' : 'account.failed.footnote')}
    >
      {failedRecords.map((record) => (
        <FailedRecordRow key={`${record.type}/${record.id}`} record={record} />
      ))}
    </ListGroup>
  );
}
