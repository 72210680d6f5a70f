import { createRandomId } from '../../seed/buildRecord';
import { seedAccount, seedMember, seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { seedInvitation } from '../../seed/team';
import { pressAll } from '../pressAll';

const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley van der Westhuizen';

async function seedInvitedAccount({ emailVerified }) {
  const { stableId, owner } = await seedStable();
  const email = `sam.${createRandomId().slice(0, 5)}@reed.example`;
  await seedInvitation({ stableId, email, invitedBy: owner.id });
  return seedAccount({ displayName: 'Sam Reed', email, emailVerified });
}

/** Accept Invite opens by itself only on the first sign-in, so these scenes sign in through the screen. */
function buildInvitationScene({ emailVerified, runSteps, ...scene }) {
  return {
    ...scene,
    getAccount: () => null,
    async runSteps(app) {
      const { email, password } = await seedInvitedAccount({ emailVerified });
      await app.fillField('Email', email);
      await app.fillField('Password', password);
      await app.press('Sign in');
      await runSteps(app);
    },
  };
}

function buildRemovalScene() {
  let stableId;
  let account;
  return {
    name: 'team/removed',
    async getAccount() {
      ({ stableId } = await seedStable());
      account = await seedMember(stableId);
      return account;
    },
    async runSteps(app) {
      await seedRecords(stableId, 'members', [
        { ...account, userId: account.id, role: 'member', status: 'removed' },
      ]);
      await app.waitForText('Your access has changed');
    },
  };
}

export const TEAM_SCENES = [
  { name: 'team/list', isMainState: true, runSteps: (app) => app.press('Team') },
  { name: 'team/loading', isFirstLoad: true, runSteps: (app) => app.press('Team') },
  {
    name: 'team/alone',
    getAccount: async () => (await seedStable()).owner,
    runSteps: (app) => app.press('Team'),
  },
  {
    name: 'team/as-vet',
    getAccount: ({ accounts }) => accounts.vet,
    runSteps: (app) => pressAll(app, ['Settings', 'Team']),
  },
  {
    name: 'team/offline-long-names',
    async getAccount() {
      const { stableId, owner } = await seedStable();
      const invitation = { stableId, invitedBy: owner.id };
      await seedMember(stableId, { displayName: LONG_NAME, role: 'limited' });
      await seedInvitation({
        ...invitation,
        email: 'wilhelmina.featherstonehaugh@vale-equine.example',
        hasMailFailed: true,
      });
      await seedInvitation({ ...invitation, email: 'joe@hilltop.example', expiresAt: Date.now() });
      return owner;
    },
    async runSteps(app) {
      await app.press('Team');
      await app.setOffline(true);
    },
  },
  {
    name: 'team/invitation-menu',
    runSteps: (app, { emailDomain }) => pressAll(app, ['Team', `sam@${emailDomain}`]),
  },
  {
    name: 'team/invite',
    isMainState: true,
    async runSteps(app) {
      await pressAll(app, ['Team', 'Invite someone']);
      await app.fillField('Email', 'piet@farriery');
      await app.press('Limited', 'radio');
      await app.press('Send invitation');
    },
  },
  { name: 'team/member', isMainState: true, runSteps: (app) => pressAll(app, ['Team', 'Dr Okafor']) },
  {
    name: 'team/share-horses',
    runSteps: (app) => pressAll(app, ['Team', 'Dr Okafor', 'Change role or horses', 'Shared horses']),
  },
  { name: 'team/transfer', runSteps: (app) => pressAll(app, ['Team', 'Tom Mercer', 'Transfer ownership']) },
  buildRemovalScene(),
  buildInvitationScene({
    name: 'team/accept-invite',
    isMainState: true,
    emailVerified: true,
    runSteps: (app) => app.waitForText('Join Hilltop'),
  }),
  buildInvitationScene({
    name: 'team/verify-email',
    emailVerified: false,
    runSteps: (app) => app.waitForText('Verify your email first'),
  }),
];
