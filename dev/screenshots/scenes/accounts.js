import { seedAccount } from '../../seed/emulatorAdmin';
import { pressAll } from '../pressAll';

export const ACCOUNT_SCENES = [
  {
    name: 'accounts/sign-in',
    isMainState: true,
    getAccount: () => null,
    play: (app) => app.waitForText('Sign in'),
  },
  {
    name: 'accounts/sign-in-error',
    getAccount: () => null,
    async play(app) {
      await app.fillField('Email', 'anna@hilltop.example');
      await app.fillField('Password', 'not-the-password');
      await app.press('Sign in');
      await app.waitForText('don’t match');
    },
  },
  { name: 'accounts/sign-up', getAccount: () => null, play: (app) => app.press('Create an account') },
  {
    name: 'accounts/create-stable',
    isMainState: true,
    getAccount: () => seedAccount(),
    play: (app) => app.waitForText('Create your stable'),
  },
  { name: 'accounts/time-zone', getAccount: () => seedAccount(), play: (app) => app.press('Time zone') },
  {
    name: 'accounts/password-reset',
    getAccount: () => null,
    async play(app) {
      await app.fillField('Email', 'nobody@hilltop.example');
      await pressAll(app, ['Forgot password?', 'Send reset link']);
      await app.waitForText('on its way');
    },
  },
  { name: 'settings/main', isMainState: true, play: (app) => app.press('Settings') },
  {
    name: 'settings/as-vet',
    getAccount: ({ accounts }) => accounts.vet,
    async play(app) {
      await app.press('Settings');
      await app.scrollToText('Sign out');
    },
  },
  { name: 'settings/profile', play: (app) => pressAll(app, ['Settings', 'Edit profile']) },
  {
    name: 'settings/stable-offline',
    async play(app) {
      await pressAll(app, ['Settings', 'Name and time zone']);
      await app.setOffline(true);
    },
  },
  { name: 'settings/delete-stable', play: (app) => pressAll(app, ['Settings', 'Delete stable']) },
  { name: 'settings/delete-account-owner', play: (app) => pressAll(app, ['Settings', 'Delete account']) },
  {
    name: 'settings/delete-account',
    getAccount: ({ accounts }) => accounts.vet,
    play: (app) => pressAll(app, ['Settings', 'Delete account']),
  },
  { name: 'settings/sign-out', play: (app) => pressAll(app, ['Settings', 'Sign out']) },
];
