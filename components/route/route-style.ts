import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Difficulty, Landscape } from '@/lib/api/generated/types.gen';

export const LANDSCAPE_ICONS: Record<Landscape, IconName> = {
  mountains: 'image-filter-hdr',
  lakes: 'waves',
  forest: 'pine-tree',
  glaciers: 'snowflake',
  coast: 'lighthouse',
  volcanic: 'volcano',
  moorland: 'grass',
  desert: 'cactus',
};

export const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  easy: 'success',
  moderate: 'warning',
  hard: 'primary',
  expert: 'danger',
};
