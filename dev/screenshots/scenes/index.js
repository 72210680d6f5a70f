import { ACCOUNT_SCENES } from './accounts';
import { BREEDING_SCENES } from './breeding';
import { CHAT_SCENES } from './chat';
import { CONTACT_SCENES } from './contacts';
import { HORSE_PROFILE_SCENES } from './horseProfile';
import { HORSE_SCENES } from './horses';
import { MEDIA_SCENES } from './media';
import { NUTRITION_SCENES } from './nutrition';
import { SALES_SCENES } from './sales';
import { SALES_PAGE_SCENES } from './salesPage';
import { SPREADSHEET_SCENES } from './spreadsheets';
import { SYNC_SCENES } from './sync';
import { TASK_SCENES } from './tasks';
import { TEAM_SCENES } from './team';
import { TODAY_SCENES } from './today';

/**
 * A scene is one screen in one state:
 * - `name`: "area/state". Each area gets its own contact sheets.
 * - `steps`: the steps from app launch to that state (see steps.js).
 * - `getAccount(demo)`: who is signed in. The default is the owner, and null is signed out.
 * - `isMainState`: also capture it at 320 points, on a tablet and with large text.
 * - `isFirstLoad`: start with an empty cache and a server that does not answer.
 */
export const SCENES = [
  ...ACCOUNT_SCENES,
  ...BREEDING_SCENES,
  ...CHAT_SCENES,
  ...CONTACT_SCENES,
  ...HORSE_SCENES,
  ...HORSE_PROFILE_SCENES,
  ...MEDIA_SCENES,
  ...NUTRITION_SCENES,
  ...SALES_SCENES,
  ...SALES_PAGE_SCENES,
  ...SPREADSHEET_SCENES,
  ...SYNC_SCENES,
  ...TASK_SCENES,
  ...TEAM_SCENES,
  ...TODAY_SCENES,
];
