import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Role } from 'react-native';

import { getRoleProps } from '@/components/ui/role-props';

/** Long enough for the writes and renders that an event causes. */
const SETTLE_DURATION_MS = 50;

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the role that an element declared with `role` has on the current platform. */
export function getNativeRole(role: Role) {
  const props = getRoleProps(role);
  return props.role ?? props.accessibilityRole!;
}

export async function pressByRole(
  role: Role,
  name: string | RegExp,
  container: Pick<typeof screen, 'findByRole'> = screen,
) {
  fireEvent.press(await container.findByRole(getNativeRole(role), { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
