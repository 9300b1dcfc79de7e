import { useRouter } from 'expo-router';

import { createScreenGate } from '@/components/shell/screen-gate';
import { useStores } from '@/stores/stores-context';

export const signInGate = createScreenGate();

/** Returns `requireSignIn`, which a map download calls. It resolves to whether a session exists. */
export function useSignInGate(): () => Promise<boolean> {
  const { account } = useStores();
  const router = useRouter();

  return async () => {
    if (account.getState().session) return true;
    router.navigate({ pathname: '/account/sign-in', params: { reason: 'mapDownload' } });
    await signInGate.waitForClose();
    return account.getState().session !== null;
  };
}
