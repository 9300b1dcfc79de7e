import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { PlanStage, Poi } from '@/lib/api/generated/types.gen';
import { zBooking, zBookingStatus, zPlanStage } from '@/lib/api/generated/zod.gen';
import type { NightChanges, NightStop } from '@/lib/plan/night-edits';
import { MAX_NAME_LENGTH } from '@/lib/plan/plan-limits';

/** The `stopId` of a stop that the hiker names. */
export const CUSTOM_STOP_ID = 'custom';

const nightFieldsSchema = z.object({
  /** A POI id, CUSTOM_STOP_ID, or null for no stop. */
  stopId: z.string().nullable(),
  customStopName: z.string().trim().max(MAX_NAME_LENGTH),
  bookingStatus: zBookingStatus.or(z.literal('toBook')),
  reference: zBooking.shape.reference.trim(),
  isRebooked: z.boolean(),
  note: zPlanStage.shape.note.trim(),
  restDayCount: zPlanStage.shape.restDayCount,
});

export type NightValues = z.infer<typeof nightFieldsSchema>;

export function createNightSchema(t: TFunction): typeof nightFieldsSchema {
  return nightFieldsSchema.refine(
    ({ stopId, customStopName }) => stopId !== CUSTOM_STOP_ID || customStopName !== '',
    {
      path: ['customStopName'],
      error: t('ui.required'),
    },
  );
}

export function getNightValues(stage: PlanStage): NightValues {
  return {
    stopId: stage.customStopName === null ? stage.overnightPoiId : CUSTOM_STOP_ID,
    customStopName: stage.customStopName ?? '',
    bookingStatus: stage.booking?.status ?? 'toBook',
    reference: stage.booking?.reference ?? '',
    isRebooked: false,
    note: stage.note,
    restDayCount: stage.restDayCount,
  };
}

function toNightStop({ stopId, customStopName }: NightValues, pois: Poi[]): NightStop {
  if (stopId === CUSTOM_STOP_ID) return { kind: 'custom', name: customStopName };
  const poi = pois.find(({ id }) => id === stopId);
  return poi ? { kind: 'listed', poi } : { kind: 'none' };
}

export function toNightChanges(values: NightValues, pois: Poi[]): NightChanges {
  const { bookingStatus: status, reference, isRebooked, note, restDayCount } = values;
  const booking = status === 'toBook' ? null : { status, reference };
  return { stop: toNightStop(values, pois), booking, isRebooked, note, restDayCount };
}
