import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Long enough for the writes and renders that an event causes. */
const SETTLE_DURATION_MS = 50;

export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(
  role: string,
  name: string | RegExp,
  container: Pick<typeof screen, 'findByRole'> = screen,
) {
  fireEvent.press(await container.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
