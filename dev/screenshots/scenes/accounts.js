import { seedAccount } from '../../seed/emulatorAdmin';
import { getNoAccount, getVet } from '../sceneAccounts';
import {
  deferSteps,
  fillField,
  scrollToText,
  setOffline,
  signIn,
  stallRequests,
  waitForText,
} from '../steps';

const STALLED_SIGN_IN = [stallRequests(/\/Listen\//), deferSteps(({ accounts }) => signIn(accounts.owner))];

export const ACCOUNT_SCENES = [
  { name: 'accounts/sign-in', isMainState: true, getAccount: getNoAccount, steps: [waitForText('Sign in')] },
  {
    name: 'accounts/sign-in-error',
    getAccount: getNoAccount,
    steps: [
      signIn({ email: 'anna@hilltop.example', password: 'not-the-password' }),
      waitForText('don’t match'),
    ],
  },
  { name: 'accounts/sign-up', isMainState: true, getAccount: getNoAccount, steps: ['Create an account'] },
  { name: 'accounts/sign-up-invalid', getAccount: getNoAccount, steps: ['Create an account', 'Sign up'] },
  {
    name: 'accounts/password-reset',
    isMainState: true,
    getAccount: getNoAccount,
    steps: [
      fillField('Email', 'nobody@hilltop.example'),
      'Forgot password?',
      'Send reset link',
      waitForText('on its way'),
    ],
  },
  {
    name: 'accounts/loading',
    getAccount: getNoAccount,
    steps: [STALLED_SIGN_IN, (page) => page.getByLabel('Opening your stable').waitFor()],
  },
  {
    name: 'accounts/loading-slow',
    getAccount: getNoAccount,
    steps: [STALLED_SIGN_IN, waitForText('Waiting for a connection')],
  },
  {
    name: 'accounts/create-stable',
    isMainState: true,
    getAccount: () => seedAccount(),
    steps: [waitForText('Create your stable')],
  },
  { name: 'accounts/time-zone', getAccount: () => seedAccount(), steps: ['Time zone'] },

  { name: 'settings/main', isMainState: true, steps: ['Settings'] },
  { name: 'settings/as-vet', getAccount: getVet, steps: ['Settings', scrollToText('Sign out')] },
  { name: 'settings/profile', isMainState: true, steps: ['Settings', 'Edit profile'] },
  { name: 'settings/add-stable', isMainState: true, steps: ['Settings', 'Create another stable'] },
  { name: 'settings/stable-offline', steps: ['Settings', 'Name and time zone', setOffline()] },
  { name: 'settings/delete-stable', isMainState: true, steps: ['Settings', 'Delete stable'] },
  { name: 'settings/delete-account-owner', steps: ['Settings', 'Delete account'] },
  {
    name: 'settings/delete-account',
    isMainState: true,
    getAccount: getVet,
    steps: ['Settings', 'Delete account'],
  },
  { name: 'settings/sign-out', steps: ['Settings', 'Sign out'] },
];
