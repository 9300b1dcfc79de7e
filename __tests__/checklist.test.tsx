import { fireEventAsync, screen } from 'expo-router/testing-library';

import { createDevice, type Device } from '@/__tests__/support/device';
import { buildPlanData, PLAN_ID } from '@/__tests__/support/plan-factories';
import { renderApp, restartApp } from '@/__tests__/support/render-app';
import { buildRouteDetail } from '@/__tests__/support/route-factories';
import { pressButton, pressByRole } from '@/__tests__/support/screen-actions';

async function renderChecklist(texts: string[]) {
  const device = await createDevice({ routeDetails: [buildRouteDetail()] });
  await device.stores.records.plan.getState().save(PLAN_ID, buildPlanData());
  for (const text of texts) device.stores.checklist.getState().addItem(PLAN_ID, text);
  await renderApp(`/plan/${PLAN_ID}`, device);
  await pressByRole('tab', /Checklist/);
  return device;
}

async function reopenChecklist(device: Device) {
  await restartApp(`/plan/${PLAN_ID}`, device);
  await pressByRole('tab', /Checklist/);
}

async function addItem(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('New item'), text);
  await pressButton('Add item');
}

describe('acceptance 7: checklist changes persist across a restart', () => {
  it('keeps an added item', async () => {
    const device = await renderChecklist([]);
    await addItem('Crampons');
    await reopenChecklist(device);
    expect(screen.getByRole('checkbox', { name: 'Crampons' })).toBeOnTheScreen();
  });

  it('keeps an item checked', async () => {
    const device = await renderChecklist(['Crampons']);
    await pressByRole('checkbox', 'Crampons');
    await reopenChecklist(device);
    expect(screen.getByRole('checkbox', { name: 'Crampons' })).toBeChecked();
  });

  it('keeps an item deleted', async () => {
    const device = await renderChecklist(['Crampons', 'Poles']);
    await pressButton('Options for Crampons');
    await pressButton('Delete');
    await reopenChecklist(device);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Poles');
  });
});

describe('checklist', () => {
  it('edits an item', async () => {
    await renderChecklist(['Crampons']);
    await pressButton('Options for Crampons');
    await pressButton('Edit');
    await fireEventAsync.changeText(await screen.findByLabelText('Item'), 'Microspikes');
    await pressButton('Save');
    expect(
      await screen.findByText('Microspikes', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('states the limit and keeps the text of an item that is too long', async () => {
    await renderChecklist([]);
    await addItem('x'.repeat(81));
    expect(screen.getByText('Keep it to 80 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New item')).toHaveDisplayValue('x'.repeat(81));
  });

  it('adds the items that two packing lists share only once', async () => {
    await renderChecklist([]);
    await pressButton(/Hut to hut/);
    await pressButton(/Camping/);
    expect(screen.getAllByRole('checkbox')).toHaveLength(26);
  });
});
