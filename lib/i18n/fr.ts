import { account } from './fr/account';
import { activities } from './fr/activities';
import { checklist } from './fr/checklist';
import { common } from './fr/common';
import { discover } from './fr/discover';
import { format } from './fr/format';
import { gpx } from './fr/gpx';
import { legal } from './fr/legal';
import { map } from './fr/map';
import { navigation } from './fr/navigation';
import { offline } from './fr/offline';
import { onboarding } from './fr/onboarding';
import { planner } from './fr/planner';
import { plans } from './fr/plans';
import { premium } from './fr/premium';
import { profile } from './fr/profile';
import { recovery } from './fr/recovery';
import { route } from './fr/route';
import { stageEditor } from './fr/stage-editor';
import { ui } from './fr/ui';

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
