import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/use-toast';
import { buildActivityGpx, buildPlanGpx } from '@/lib/gpx/export-documents';
import { buildGpxFileName } from '@/lib/gpx/gpx-file-name';
import type { GpxDocument } from '@/lib/gpx/gpx-types';
import { writeGpx } from '@/lib/gpx/write-gpx';
import type { LoadedPlan } from '@/lib/plan/loaded-plan';
import type { Activity } from '@/lib/records/record-types';
import { useStores } from '@/stores/stores-context';

const GPX_MIME_TYPE = 'application/gpx+xml';

/** Both open the share sheet, and tell the hiker about a failure instead of rejecting. */
export interface GpxExport {
  exportPlan(loadedPlan: LoadedPlan): Promise<void>;
  exportActivity(activity: Activity): Promise<void>;
}

export function useGpxExport(): GpxExport {
  const { t } = useTranslation();
  const { services, tracks } = useStores();
  const showToast = useToast();

  function shareDocument(document: GpxDocument): Promise<void> {
    const name = buildGpxFileName(document.name ?? '');
    return services.sharing.shareFile({ name, mimeType: GPX_MIME_TYPE, text: writeGpx(document) });
  }

  function confirmWaypointsOnly(): Promise<boolean> {
    return services.dialogs.confirm({
      title: t('gpx.export.outlineTitle'),
      message: t('gpx.export.outlineMessage'),
      confirmLabel: t('gpx.export.outlineConfirm'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function sharePlan(loadedPlan: LoadedPlan): Promise<void> {
    const document = buildPlanGpx(loadedPlan, {
      getDayLabel: (number) => t('common.dayNumber', { number }),
      getNightLabel: (number) => t('gpx.export.nightName', { number }),
    });
    const hasTrack = document.lines.length > 0;
    if (!hasTrack && document.waypoints.length === 0) showToast(t('gpx.export.nothingToExport'));
    else if (hasTrack || (await confirmWaypointsOnly())) await shareDocument(document);
  }

  async function shareActivity(activity: Activity): Promise<void> {
    const points = await tracks.readPoints(activity.id);
    if (points.length < activity.pointCount) showToast(t('gpx.export.incompleteTrack'));
    else await shareDocument(buildActivityGpx(activity.name, points));
  }

  function reportFailure(): void {
    showToast(t('gpx.export.failed'));
  }

  return {
    exportPlan: (loadedPlan) => sharePlan(loadedPlan).catch(reportFailure),
    exportActivity: (activity) => shareActivity(activity).catch(reportFailure),
  };
}
