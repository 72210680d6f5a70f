import { getStableHand, getVet, seedOwner } from '../sceneAccounts';
import { openTab, pressControl, scrollToText, setOffline, waitForText } from '../steps';

const TODAY = waitForText('My tasks');

export const TODAY_SCENES = [
  { name: 'today/owner', isMainState: true, steps: [TODAY] },
  { name: 'today/team', steps: [scrollToText('The team')] },
  { name: 'today/stable-hand', getAccount: getStableHand, steps: [TODAY] },
  { name: 'today/vet', getAccount: getVet, steps: [TODAY] },
  { name: 'today/new-stable', getAccount: seedOwner, steps: [TODAY] },
  { name: 'today/first-load', isFirstLoad: true, steps: [openTab('Today')] },
  { name: 'today/queued', steps: [TODAY, setOffline(), pressControl('Flatwork, 40 min', 'checkbox')] },
];
