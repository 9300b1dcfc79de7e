import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { PoiType } from '@/lib/api/generated/types.gen';

export const POI_STYLES: Record<PoiType, { icon: IconName; tone: Tone }> = {
  hut: { icon: 'home-variant', tone: 'info' },
  lodging: { icon: 'bed-outline', tone: 'info' },
  camp: { icon: 'tent', tone: 'success' },
  water: { icon: 'water', tone: 'info' },
  shelter: { icon: 'home-roof', tone: 'neutral' },
  shop: { icon: 'basket-outline', tone: 'warning' },
  transport: { icon: 'bus', tone: 'info' },
  viewpoint: { icon: 'binoculars', tone: 'success' },
};
