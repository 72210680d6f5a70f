import { getVet, seedOwner } from '../sceneAccounts';
import { openHorse, pressRadio, setOffline } from '../steps';

const EMBRYO_LIST = ['Breeding', pressRadio('Embryos')];
const STORED_EMBRYO = [EMBRYO_LIST, /B-\d\d-2/];
const OPEN_CYCLE = ['Breeding', /Isolde.*Open/];

export const BREEDING_SCENES = [
  { name: 'breeding/mares', isMainState: true, steps: ['Breeding'] },
  { name: 'breeding/first-load', isFirstLoad: true, steps: ['Breeding'] },
  { name: 'breeding/empty', getAccount: seedOwner, steps: ['Breeding'] },
  { name: 'breeding/cycle-transfer', isMainState: true, steps: ['Breeding', /Hazel.*In foal/] },
  { name: 'breeding/cycle-open', steps: [OPEN_CYCLE] },
  { name: 'breeding/cycle-queued', steps: [OPEN_CYCLE, setOffline(), 'Confirm in foal', 'Save'] },
  { name: 'breeding/cycle-foaled', steps: ['Breeding', /^Past/, /Isolde.*Foaled/] },
  { name: 'breeding/cycle-read-only', getAccount: getVet, steps: ['Breeding', /^Past/, /Bella.*Closed/] },
  { name: 'breeding/cycle-menu', steps: [OPEN_CYCLE, 'Cycle options'] },
  {
    name: 'breeding/flush',
    isMainState: true,
    steps: [OPEN_CYCLE, 'Add event', 'Embryo flushed', 'Add an embryo'],
  },
  { name: 'breeding/second-cycle', steps: ['Breeding', 'New cycle', 'Mare', pressRadio('Isolde'), 'Save'] },
  { name: 'breeding/embryos', steps: [EMBRYO_LIST] },
  { name: 'breeding/embryos-empty', getAccount: seedOwner, steps: [EMBRYO_LIST] },
  { name: 'breeding/embryo', isMainState: true, steps: [STORED_EMBRYO] },
  { name: 'breeding/embryo-bought', isMainState: true, steps: [EMBRYO_LIST, 'Add a bought embryo', 'Save'] },
  { name: 'breeding/recipient', steps: [STORED_EMBRYO, 'Start cycle from embryo'] },
  {
    name: 'breeding/transfer',
    isMainState: true,
    steps: [STORED_EMBRYO, 'Start cycle from embryo', pressRadio('Ember'), 'Embryo transfer'],
  },
  { name: 'breeding/horse-tab', steps: [openHorse('Bella', 'Breeding')] },
  { name: 'breeding/horse-tab-empty', steps: [openHorse('Ember', 'Breeding')] },
];
