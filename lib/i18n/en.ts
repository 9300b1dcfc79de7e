import { account } from '@/lib/i18n/en/account';
import { activities } from '@/lib/i18n/en/activities';
import { checklist } from '@/lib/i18n/en/checklist';
import { common } from '@/lib/i18n/en/common';
import { discover } from '@/lib/i18n/en/discover';
import { format } from '@/lib/i18n/en/format';
import { gpx } from '@/lib/i18n/en/gpx';
import { legal } from '@/lib/i18n/en/legal';
import { map } from '@/lib/i18n/en/map';
import { navigation } from '@/lib/i18n/en/navigation';
import { offline } from '@/lib/i18n/en/offline';
import { onboarding } from '@/lib/i18n/en/onboarding';
import { planner } from '@/lib/i18n/en/planner';
import { plans } from '@/lib/i18n/en/plans';
import { premium } from '@/lib/i18n/en/premium';
import { profile } from '@/lib/i18n/en/profile';
import { recovery } from '@/lib/i18n/en/recovery';
import { route } from '@/lib/i18n/en/route';
import { stageEditor } from '@/lib/i18n/en/stage-editor';
import { ui } from '@/lib/i18n/en/ui';

export const en = {
  account,
  activities,
  checklist,
  common,
  discover,
  format,
  gpx,
  legal,
  map,
  navigation,
  offline,
  onboarding,
  planner,
  plans,
  premium,
  profile,
  recovery,
  route,
  stageEditor,
  ui,
};
