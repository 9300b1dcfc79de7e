import { account } from './en/account';
import { activities } from './en/activities';
import { checklist } from './en/checklist';
import { common } from './en/common';
import { discover } from './en/discover';
import { format } from './en/format';
import { gpx } from './en/gpx';
import { legal } from './en/legal';
import { map } from './en/map';
import { navigation } from './en/navigation';
import { offline } from './en/offline';
import { onboarding } from './en/onboarding';
import { planner } from './en/planner';
import { plans } from './en/plans';
import { premium } from './en/premium';
import { profile } from './en/profile';
import { recovery } from './en/recovery';
import { route } from './en/route';
import { stageEditor } from './en/stage-editor';
import { ui } from './en/ui';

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
