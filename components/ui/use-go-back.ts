import { useRouter } from 'expo-router';

/** Returns to the previous screen, or to Discover when a link opened this one first. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
