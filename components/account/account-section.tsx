import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { GuestCard } from '@/components/account/guest-card';
import { SignedInSection } from '@/components/account/signed-in-section';
import { SignedOutSection } from '@/components/account/signed-out-section';
import { useStores } from '@/stores/stores-context';

export function AccountSection(): ReactElement {
  const { account } = useStores();
  const session = useStore(account, (state) => state.session);
  const lastAccount = useStore(account, (state) => state.lastAccount);

  if (session) return <SignedInSection email={session.email} />;
  if (lastAccount)
    return <SignedOutSection email={lastAccount.email} isExpired={lastAccount.isExpired} />;
  return <GuestCard />;
}
