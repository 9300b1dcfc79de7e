import type { Device } from '@/__tests__/support/device';
import { TEST_LOGIN } from '@/dev/test-login';

const OTHER_LOGIN = { ...TEST_LOGIN, email: 'other@example.com' };

/** Runs an account action, then waits for the stores that follow the change of owner. */
export async function changeAccount({ stores }: Device, change) {
  await change(stores.account.getState());
  await new Promise(setImmediate);
}

export async function switchToOtherAccount(device: Device) {
  await changeAccount(device, ({ signOut }) => signOut());
  await changeAccount(device, ({ createAccount }) => createAccount(OTHER_LOGIN));
}
