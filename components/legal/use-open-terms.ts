import { useRouter } from 'expo-router';

import { TERMS_URL } from '@/constants/app-config';
import { useServices } from '@/stores/stores-context';

/** Opens the operator's terms page if the build has one, and the built-in terms otherwise. */
export function useOpenTerms(): () => void {
  const { links } = useServices();
  const router = useRouter();
  return () => (TERMS_URL ? links.openUrl(TERMS_URL) : router.push('/terms'));
}
