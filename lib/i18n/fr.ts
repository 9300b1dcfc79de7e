import { account } from '@/lib/i18n/fr/account';
import { activities } from '@/lib/i18n/fr/activities';
import { checklist } from '@/lib/i18n/fr/checklist';
import { common } from '@/lib/i18n/fr/common';
import { discover } from '@/lib/i18n/fr/discover';
import { format } from '@/lib/i18n/fr/format';
import { gpx } from '@/lib/i18n/fr/gpx';
import { legal } from '@/lib/i18n/fr/legal';
import { map } from '@/lib/i18n/fr/map';
import { navigation } from '@/lib/i18n/fr/navigation';
import { offline } from '@/lib/i18n/fr/offline';
import { onboarding } from '@/lib/i18n/fr/onboarding';
import { planner } from '@/lib/i18n/fr/planner';
import { plans } from '@/lib/i18n/fr/plans';
import { premium } from '@/lib/i18n/fr/premium';
import { profile } from '@/lib/i18n/fr/profile';
import { recovery } from '@/lib/i18n/fr/recovery';
import { route } from '@/lib/i18n/fr/route';
import { stageEditor } from '@/lib/i18n/fr/stage-editor';
import { ui } from '@/lib/i18n/fr/ui';

export const fr = {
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
