import { seedAccount } from '../../seed/emulatorAdmin';
import { pressAll } from '../pressAll';

export const ACCOUNT_SCENES = [
  {
    name: 'accounts/sign-in',
    isMainState: true,
    getAccount: () => null,
    runSteps: (app) => app.waitForText('Sign in'),
  },
  {
    name: 'accounts/sign-in-error',
    getAccount: () => null,
    async runSteps(app) {
      await app.fillField('Email', 'anna@hilltop.example');
      await app.fillField('Password', 'not-the-password');
      await app.press('Sign in');
      await app.waitForText('don’t match');
    },
  },
  { name: 'accounts/sign-up', getAccount: () => null, runSteps: (app) => app.press('Create an account') },
  {
    name: 'accounts/create-stable',
    isMainState: true,
    getAccount: () => seedAccount(),
    runSteps: (app) => app.waitForText('Create your stable'),
  },
  { name: 'accounts/time-zone', getAccount: () => seedAccount(), runSteps: (app) => app.press('Time zone') },
  {
    name: 'accounts/password-reset',
    getAccount: () => null,
    async runSteps(app) {
      await app.fillField('Email', 'nobody@hilltop.example');
      await pressAll(app, ['Forgot password?', 'Send reset link']);
      await app.waitForText('on its way');
    },
  },
  { name: 'settings/main', isMainState: true, runSteps: (app) => app.press('Settings') },
  {
    name: 'settings/as-vet',
    getAccount: ({ accounts }) => accounts.vet,
    async runSteps(app) {
      await app.press('Settings');
      await app.scrollToText('Sign out');
    },
  },
  { name: 'settings/profile', runSteps: (app) => pressAll(app, ['Settings', 'Edit profile']) },
  {
    name: 'settings/stable-offline',
    async runSteps(app) {
      await pressAll(app, ['Settings', 'Name and time zone']);
      await app.setOffline(true);
    },
  },
  { name: 'settings/delete-stable', runSteps: (app) => pressAll(app, ['Settings', 'Delete stable']) },
  { name: 'settings/delete-account-owner', runSteps: (app) => pressAll(app, ['Settings', 'Delete account']) },
  {
    name: 'settings/delete-account',
    getAccount: ({ accounts }) => accounts.vet,
    runSteps: (app) => pressAll(app, ['Settings', 'Delete account']),
  },
  { name: 'settings/sign-out', runSteps: (app) => pressAll(app, ['Settings', 'Sign out']) },
];
