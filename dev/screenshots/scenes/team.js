import { updateLiveRecord } from '../../../functions/src/common/records';
import { createRandomId } from '../../seed/buildRecord';
import { seedAccount, seedMember } from '../../seed/emulatorAdmin';
import { seedInvitation } from '../../seed/team';
import { getNoAccount, getVet, LONG_PERSON_NAME, seedOwner } from '../sceneAccounts';
import { deferSteps, fillField, pressRadio, setOffline, signIn, waitForText } from '../steps';

const EDIT_VET = ['Team', 'Dr Okafor', 'Change role or horses'];

/** Accept Invite opens by itself only on the first sign-in, so its scenes sign in through the screen. */
function signInAsInvitee({ emailVerified }) {
  return deferSteps(async () => {
    const { stableId, id: invitedBy } = await seedOwner();
    const email = `sam.${createRandomId().slice(0, 5)}@reed.example`;
    await seedInvitation({ stableId, email, invitedBy });
    return signIn(await seedAccount({ displayName: 'Sam Reed', email, emailVerified }));
  });
}

async function seedLongNames() {
  const owner = await seedOwner();
  const invitation = { stableId: owner.stableId, invitedBy: owner.id };
  await seedMember(owner.stableId, { displayName: LONG_PERSON_NAME, role: 'limited' });
  await seedInvitation({
    ...invitation,
    email: 'wilhelmina.featherstonehaugh@vale-equine.example',
    hasMailFailed: true,
  });
  await seedInvitation({ ...invitation, email: 'joe@hilltop.example', expiresAt: Date.now() });
  return owner;
}

async function seedNewMember() {
  const { stableId } = await seedOwner();
  return { ...(await seedMember(stableId)), stableId };
}

function removeAccountFromStable(_page, { account: { stableId, id } }) {
  return updateLiveRecord({ stableId, collection: 'members', id, changedFields: { status: 'removed' } });
}

export const TEAM_SCENES = [
  { name: 'team/list', isMainState: true, steps: ['Team'] },
  { name: 'team/first-load', isFirstLoad: true, steps: ['Team'] },
  { name: 'team/empty', getAccount: seedOwner, steps: ['Team'] },
  { name: 'team/as-vet', getAccount: getVet, steps: ['Team'] },
  { name: 'team/offline-long-names', getAccount: seedLongNames, steps: ['Team', setOffline()] },
  { name: 'team/invitation-menu', steps: ['Team', /^sam@/] },
  {
    name: 'team/invite',
    isMainState: true,
    steps: [
      'Team',
      'Invite someone',
      fillField('Email', 'piet@farriery'),
      pressRadio('Limited'),
      'Send invitation',
    ],
  },
  { name: 'team/member', isMainState: true, steps: ['Team', 'Dr Okafor'] },
  { name: 'team/member-edit', isMainState: true, steps: [EDIT_VET] },
  { name: 'team/share-horses', steps: [EDIT_VET, 'Shared horses'] },
  { name: 'team/transfer', steps: ['Team', 'Tom Mercer', 'Transfer ownership'] },
  {
    name: 'team/removed',
    getAccount: seedNewMember,
    steps: [removeAccountFromStable, waitForText('Your access has changed')],
  },
  {
    name: 'team/accept-invite',
    isMainState: true,
    getAccount: getNoAccount,
    steps: [signInAsInvitee({ emailVerified: true }), waitForText('Join Hilltop')],
  },
  {
    name: 'team/verify-email',
    getAccount: getNoAccount,
    steps: [signInAsInvitee({ emailVerified: false }), waitForText('Verify your email first')],
  },
];
