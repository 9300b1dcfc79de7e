import { useRouter } from 'expo-router';

/** Returns `startDay`, which opens Navigate on one stage of a plan. */
export function useStartDay(planId: string): (stageIndex: number) => void {
  const router = useRouter();
  return (stageIndex) =>
    router.dismissTo({ pathname: '/navigate', params: { planId, stageIndex } });
}
