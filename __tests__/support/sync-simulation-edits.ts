import { buildActivityData } from '@/__tests__/support/activity-factories';
import { buildPlanData } from '@/__tests__/support/plan-factories';
import { buildLoadedRoute, ROUTE_ID } from '@/__tests__/support/route-factories';
import { buildItemData, buildTrackPoints, PLAN_DATA } from '@/__tests__/support/sync-factories';
import type { Stores } from '@/stores/create-stores';

const TRACK_POINTS = buildTrackPoints(3);
const STAGE_VARIANTS = [[45], [20, 45], [10, 25, 45]].map(
  (stageEndKms) => buildPlanData({ route: buildLoadedRoute({ stageEndKms }) }).stages,
);

function pickItem<Item>(items: Record<string, Item>, choice: number): Item | undefined {
  const values = Object.values(items);
  return values[choice % values.length];
}

/** Each edit is stamped synchronously. `choice` selects the record and the new value. */
export const EDITS = {
  createPlan: ({ records, services }) =>
    records.plan.getState().save(services.createId(), PLAN_DATA),
  editPlan({ records, services }, choice) {
    const plan = pickItem(records.plan.getState().items, choice);
    const stages = STAGE_VARIANTS[choice % STAGE_VARIANTS.length];
    // Unique, because concurrent edits with equal content are no conflict.
    const title = services.createId();
    return plan && records.plan.getState().save(plan.id, { ...plan, title, stages });
  },
  startPlan({ records }, choice) {
    const plan = pickItem(records.plan.getState().items, choice);
    return plan && records.planStatus.getState().save(plan.id, { status: 'active' });
  },
  deletePlan({ records }, choice) {
    const plan = pickItem(records.plan.getState().items, choice);
    return plan && records.plan.getState().remove(plan.id);
  },
  createItem({ records, services }, choice) {
    const planId = pickItem(records.plan.getState().items, choice)?.id;
    return (
      planId &&
      records.checklistItem.getState().save(services.createId(), buildItemData({ planId }))
    );
  },
  editItem({ records }, choice) {
    const item = pickItem(records.checklistItem.getState().items, choice);
    return item && records.checklistItem.getState().save(item.id, { ...item, text: `${choice}` });
  },
  deleteItem({ records }, choice) {
    const item = pickItem(records.checklistItem.getState().items, choice);
    return item && records.checklistItem.getState().remove(item.id);
  },
  createActivity({ records, services, tracks }) {
    const id = services.createId();
    const activity = buildActivityData({ pointCount: TRACK_POINTS.length });
    return Promise.all([
      tracks.writePoints(id, TRACK_POINTS),
      records.activity.getState().save(id, activity),
    ]);
  },
  renameActivity({ records }, choice) {
    const activity = pickItem(records.activity.getState().items, choice);
    return (
      activity && records.activity.getState().save(activity.id, { ...activity, name: `${choice}` })
    );
  },
  deleteActivity({ records }, choice) {
    const activity = pickItem(records.activity.getState().items, choice);
    return activity && records.activity.getState().remove(activity.id);
  },
  toggleBookmark({ records }) {
    const { items, save, remove } = records.savedRoute.getState();
    return ROUTE_ID in items ? remove(ROUTE_ID) : save(ROUTE_ID, { routeId: ROUTE_ID });
  },
} satisfies Record<string, (stores: Stores, choice: number) => unknown>;

export type EditName = keyof typeof EDITS;

/** Mostly edits, so that few plans exist and the devices often edit the same one. */
export const PLAN_EDIT_NAMES: EditName[] = [
  'createPlan',
  'deletePlan',
  ...Array(18).fill('editPlan'),
];
