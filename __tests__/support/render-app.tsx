import { getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { createDevice, restartDevice, type Device } from '@/__tests__/support/device';
import { advanceTime } from '@/__tests__/support/screen-actions';
import { AppProviders } from '@/components/shell/app-providers';
import type { DatePickerProps } from '@/services/date-picker';

// Loads every screen now, so that transforming them does not count against the first test's timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach(routeContext);

/** Pick a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-08-09')`. */
function TextDatePicker({ value, onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" defaultValue={value} onChangeText={onConfirm} />;
}

/** Renders the real routes on `device`. The router switches Jest to fake timers. */
export async function renderApp(initialUrl: string, device?: Device) {
  const { stores, services } = device ?? (await createDevice());
  const platformComponents = { PlatformMap: null, DatePicker: TextDatePicker };
  const dependencies = { stores, platformComponents };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await advanceTime();
  return { stores, services };
}

/** Unmounts the app and starts it again with nothing but the device's stored data. */
export async function restartApp(initialUrl: string, device: Device) {
  await advanceTime(0);
  screen.unmount();
  return renderApp(initialUrl, await restartDevice(device));
}
