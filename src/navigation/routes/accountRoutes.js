import { isOwner } from '../../domain/team/roles';
import { CreateStableScreen } from '../../screens/auth/CreateStableScreen';
import { LoadingScreen } from '../../screens/auth/LoadingScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { AcceptInviteScreen } from '../../screens/invitations/AcceptInviteScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { DeleteStableScreen } from '../../screens/settings/DeleteStableScreen';
import { ProfileEditScreen } from '../../screens/settings/ProfileEditScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { AddStableScreen, StableEditScreen } from '../../screens/settings/StableFormScreens';
import { SyncScreen } from '../../screens/sync/SyncScreen';

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'PasswordReset', component: PasswordResetScreen },
];

export const LOADING_ROUTES = [{ name: 'Loading', component: LoadingScreen }];

// These work with and without a stable.
const USER_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Sync', component: SyncScreen },
  { name: 'AcceptInvite', component: AcceptInviteScreen },
  { name: 'ProfileEdit', component: ProfileEditScreen, isModal: true },
  { name: 'DeleteAccount', component: DeleteAccountScreen, isModal: true },
];

export const NO_STABLE_ROUTES = [{ name: 'CreateStable', component: CreateStableScreen }, ...USER_ROUTES];

export const ACCOUNT_ROUTES = [
  ...USER_ROUTES,
  { name: 'AddStable', component: AddStableScreen, isModal: true },
  { name: 'StableEdit', component: StableEditScreen, isModal: true, isAllowed: isOwner },
  { name: 'DeleteStable', component: DeleteStableScreen, isModal: true, isAllowed: isOwner },
];
