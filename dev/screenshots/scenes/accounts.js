import { seedAccount } from '../../seed/emulatorAdmin';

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
    getAccount: () => seedAccount(),
    play: (app) => app.waitForText('Create your stable'),
  },
  { name: 'accounts/time-zone', getAccount: () => seedAccount(), play: (app) => app.press('Time zone') },
  { name: 'accounts/settings', play: (app) => app.press('Settings') },
];
