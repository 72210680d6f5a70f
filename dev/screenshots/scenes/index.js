import { ACCOUNT_SCENES } from './accounts';
import { HORSE_SCENES } from './horses';
import { SYNC_SCENES } from './sync';

/**
 * A scene is one screen in one state:
 * - `name`: "area/state". Each area gets its own contact sheets.
 * - `play(app, demo)`: the steps from app launch to that state (see appDriver.js).
 * - `getAccount(demo)`: who is signed in. The default is the manager, and null is signed out.
 * - `isMainState`: also capture it at 320 points and on a tablet.
 * - `isFirstLoad`: start with an empty cache and a server that does not answer.
 */
export const SCENES = [...ACCOUNT_SCENES, ...HORSE_SCENES, ...SYNC_SCENES];
