import { MainTabs } from '../MainTabs';
import { ACCOUNT_ROUTES, LOADING_ROUTES, NO_STABLE_ROUTES, SIGNED_OUT_ROUTES } from './accountRoutes';
import { BREEDING_ROUTES } from './breedingRoutes';
import { CHAT_ROUTES } from './chatRoutes';
import { CONTACT_ROUTES } from './contactRoutes';
import { HORSE_ROUTES } from './horseRoutes';
import { NUTRITION_ROUTES } from './nutritionRoutes';
import { SALES_ROUTES } from './salesRoutes';
import { SPREADSHEET_ROUTES } from './spreadsheetRoutes';
import { TASK_ROUTES } from './taskRoutes';
import { TEAM_ROUTES } from './teamRoutes';

/** A route is `{ name, component, isModal?, isAllowed?(membership) }`. The first of a list opens first. */
export const ROUTES_BY_SESSION_STATUS = {
  signedOut: SIGNED_OUT_ROUTES,
  loading: LOADING_ROUTES,
  noStable: NO_STABLE_ROUTES,
  ready: [
    { name: 'Tabs', component: MainTabs },
    ...HORSE_ROUTES,
    ...TASK_ROUTES,
    ...NUTRITION_ROUTES,
    ...BREEDING_ROUTES,
    ...SALES_ROUTES,
    ...CHAT_ROUTES,
    ...CONTACT_ROUTES,
    ...SPREADSHEET_ROUTES,
    ...TEAM_ROUTES,
    ...ACCOUNT_ROUTES,
  ],
};
