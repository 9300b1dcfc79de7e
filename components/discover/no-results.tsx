import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useImportGpx } from '@/components/gpx/use-import-gpx';
import { EmptyState } from '@/components/ui/empty-state';
import { hasSearchCriteria } from '@/stores/discover-store';
import { useStores } from '@/stores/stores-context';

/** Offers the action that undoes whichever choice emptied the list. */
export function NoResults(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const importGpx = useImportGpx();
  const state = useStore(useStores().discover);
  const isFiltered = hasSearchCriteria(state);

  if (state.isSavedOnly && !isFiltered) {
    return (
      <EmptyState
        landscape="lakes"
        title={t('discover.noSaved')}
        message={t('discover.noSavedHint')}
        action={{ label: t('discover.showAll'), onPress: state.resetSearch }}
      />
    );
  }

  return (
    <EmptyState
      landscape="desert"
      title={t('discover.noMatch')}
      message={t('discover.noMatchHint')}
      action={
        isFiltered
          ? { label: t('discover.resetFilters'), onPress: state.resetSearch }
          : {
              label: t('discover.preferencesTitle'),
              onPress: () => router.navigate('/preferences'),
            }
      }
      secondaryAction={{ label: t('discover.importTitle'), onPress: importGpx }}
    />
  );
}
