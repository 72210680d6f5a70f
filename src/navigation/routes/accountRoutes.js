import { CreateStableScreen } from '../../screens/auth/CreateStableScreen';
import { LoadingScreen } from '../../screens/auth/LoadingScreen';
import { PasswordResetScreen } from '../../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'PasswordReset', component: PasswordResetScreen },
];

export const LOADING_ROUTES = [{ name: 'Loading', component: LoadingScreen }];

export const NO_STABLE_ROUTES = [{ name: 'CreateStable', component: CreateStableScreen }];

export const ACCOUNT_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Sync', component: SyncScreen },
];
