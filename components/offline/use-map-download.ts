import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInGate } from '@/components/account/use-sign-in-gate';
import { usePremiumGate } from '@/components/premium/use-premium-gate';
import { useToast } from '@/components/ui/use-toast';
import { useStores } from '@/stores/stores-context';
import { useOfflineMap } from '@/stores/use-offline-map';

export type MapSheetMode = 'closed' | 'estimate' | 'status';

/** The state and actions of one route's `OfflineMapSheet`. */
export interface MapDownload {
  routeId: string;
  sheetMode: MapSheetMode;
  setSheetMode(mode: MapSheetMode): void;
  /** Shows the status of an existing map, or else the estimate for a new one. */
  openSheet(): void;
  requestEstimate(): Promise<void>;
  resumeDownload(): Promise<void>;
}

export function useMapDownload(routeId: string): MapDownload {
  const { t } = useTranslation();
  const { account, entitlement, offlineAreas, routes } = useStores();
  const requirePremium = usePremiumGate();
  const requireSignIn = useSignInGate();
  const showToast = useToast();
  const [sheetMode, setSheetMode] = useState<MapSheetMode>('closed');
  const hasMap = useOfflineMap(routeId).status !== 'none';
  if (sheetMode === 'status' && !hasMap) setSheetMode('closed');

  async function requireAccess(): Promise<boolean> {
    if (entitlement.getState().isPremium && account.getState().session) return true;
    // An open sheet would cover the paywall and the sign-in screen.
    setSheetMode('closed');
    return (await requirePremium('offlineMaps')) && (await requireSignIn());
  }

  async function requestEstimate(): Promise<void> {
    if (await requireAccess()) setSheetMode('estimate');
  }

  async function resumeDownload(): Promise<void> {
    if (!(await requireAccess())) return;
    await routes
      .getState()
      .loadRoute(routeId)
      .then(offlineAreas.getState().downloadMap, () => showToast(t('offline.routeFailed')));
  }

  function openSheet(): void {
    if (hasMap) setSheetMode('status');
    else void requestEstimate();
  }

  return { routeId, sheetMode, setSheetMode, openSheet, requestEstimate, resumeDownload };
}
