import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickGpxFile } from '@/components/gpx/use-pick-gpx-file';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';

type FileProblemProps = Pick<EmptyStateProps, 'title' | 'message' | 'icon' | 'secondaryAction'>;

/** Says why the picked file cannot be used and offers to pick another. */
export function FileProblem(props: FileProblemProps): ReactElement {
  const { t } = useTranslation();
  const pickGpxFile = usePickGpxFile();
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="danger"
      action={{ label: t('gpx.chooseAnotherFile'), onPress: pickGpxFile }}
      {...props}
    />
  );
}
