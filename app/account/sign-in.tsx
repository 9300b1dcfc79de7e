import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/account/sign-in-screen';

export default function SignInRoute(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <SignInScreen initialMode="signIn" isForMapDownload={reason === 'mapDownload'} />;
}
