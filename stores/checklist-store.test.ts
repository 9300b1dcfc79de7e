import { expect, it } from 'vitest';

import { createDevice } from '@/__tests__/support/device';
import { buildId } from '@/__tests__/support/route-factories';
import { getPlanChecklist } from '@/lib/checklist';

const FIRST_PLAN_ID = buildId(1);
const SECOND_PLAN_ID = buildId(2);

async function createFixture() {
  const { stores } = await createDevice();
  const getItems = (planId: string) =>
    getPlanChecklist(Object.values(stores.records.checklistItem.getState().items), planId);
  return { ...stores.checklist.getState(), getItems };
}

it('appends trimmed items in order', async () => {
  const { addItem, getItems } = await createFixture();
  addItem(FIRST_PLAN_ID, ' Tent ');
  addItem(FIRST_PLAN_ID, 'Map');
  expect(getItems(FIRST_PLAN_ID).map(({ text }) => text)).toEqual(['Tent', 'Map']);
});

it.each([
  ['  ', 'empty'],
  ['x'.repeat(80), null],
  ['x'.repeat(81), 'tooLong'],
])('for the text "%s" returns refusal %s', async (text, expectedRefusal) => {
  const { addItem } = await createFixture();
  expect(addItem(FIRST_PLAN_ID, text)).toBe(expectedRefusal);
});

it('refuses item 101', async () => {
  const { addItem } = await createFixture();
  const refusals = Array.from({ length: 101 }, () => addItem(FIRST_PLAN_ID, 'Sock'));
  expect(refusals.indexOf('full')).toBe(100);
});

it('leaves the checklist of another plan unchanged', async () => {
  const { addItem, updateItem, getItems } = await createFixture();
  addItem(FIRST_PLAN_ID, 'Tent');
  addItem(SECOND_PLAN_ID, 'Tent');
  updateItem(getItems(FIRST_PLAN_ID)[0].id, { done: true });
  expect(getItems(SECOND_PLAN_ID)).toMatchObject([{ text: 'Tent', done: false }]);
});
