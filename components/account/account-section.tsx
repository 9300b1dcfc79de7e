import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

import { GuestCard } from './guest-card';
import { SignedInSection } from './signed-in-section';
import { SignedOutSection } from './signed-out-section';

export function AccountSection(): ReactElement {
  const { account } = useStores();
  const session = useStore(account, (state) => state.session);
  const lastAccount = useStore(account, (state) => state.lastAccount);

  if (session) return <SignedInSection email={session.email} />;
  if (lastAccount)
    return <SignedOutSection email={lastAccount.email} isExpired={lastAccount.isExpired} />;
  return <GuestCard />;
}
