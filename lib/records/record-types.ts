import type {
  ActivityData,
  ChecklistItemData,
  CustomRouteData,
  PlanData,
  PlanStatusData,
  PreferencesData,
  SavedRouteData,
} from '@/lib/api/generated/types.gen';

export interface RecordDataByType {
  preferences: PreferencesData;
  savedRoute: SavedRouteData;
  customRoute: CustomRouteData;
  plan: PlanData;
  planStatus: PlanStatusData;
  checklistItem: ChecklistItemData;
  activity: ActivityData;
}

export type RecordType = keyof RecordDataByType;

/** In upload order: a record precedes those that refer to it. */
export const RECORD_TYPES: readonly RecordType[] = [
  'preferences',
  'savedRoute',
  'customRoute',
  'plan',
  'planStatus',
  'checklistItem',
  'activity',
];

/** A live record as screens and rules read it. */
export type RecordItem<T extends RecordType> = RecordDataByType[T] & {
  id: string;
  updatedAt: string;
};

export type Activity = RecordItem<'activity'>;
export type ChecklistItem = RecordItem<'checklistItem'>;
export type CustomRoute = RecordItem<'customRoute'>;
export type Plan = RecordItem<'plan'>;
