import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ControlButton, ControlGroup, ControlText } from '@/dev/controls/control-widgets';
import { TEST_LOGIN } from '@/dev/test-login';
import type { Stores } from '@/stores/create-stores';

export function AccountControls({ stores }: { stores: Stores }): ReactElement {
  const { api, session, signIn } = useStore(stores.account);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(action: () => Promise<void>): void {
    setErrorMessage(null);
    action().catch((error: Error) => setErrorMessage(error.message));
  }

  /** Revokes the token on the server only, so that the next request gets a 401. */
  async function expireSession(): Promise<void> {
    await api.logOut();
    await stores.sync.getState().syncNow();
  }

  return (
    <ControlGroup title="Account">
      {session ? (
        <ControlButton label="Expire session" onPress={() => runAction(expireSession)} />
      ) : (
        <ControlButton label="Use test login" onPress={() => runAction(() => signIn(TEST_LOGIN))} />
      )}
      <ControlText>{errorMessage ?? `${TEST_LOGIN.email} / ${TEST_LOGIN.password}`}</ControlText>
    </ControlGroup>
  );
}
