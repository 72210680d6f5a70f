import { seedStable } from '../../seed/emulatorAdmin';
import { buildControlScene } from '../controlScene';
import { openHorse } from '../steps';

const EMBRYOS = ['Embryos', 'radio'];
const NEW_STABLE = { getAccount: async () => (await seedStable()).owner };

const buildScene = (...parameters) => buildControlScene((app) => app.press('Breeding'), ...parameters);

export const BREEDING_SCENES = [
  buildScene('breeding/mares', [], { isMainState: true }),
  buildScene('breeding/first-load', [], { isFirstLoad: true }),
  buildScene('breeding/empty', [], NEW_STABLE),
  buildScene('breeding/cycle-transfer', [/Hazel.*In foal/], { isMainState: true }),
  buildScene('breeding/cycle-open', [/Isolde.*Open/]),
  buildScene('breeding/cycle-foaled', [/^Past/, /Isolde.*Foaled/]),
  buildScene('breeding/cycle-read-only', [/^Past/, /Bella.*Closed/], {
    getAccount: ({ accounts }) => accounts.vet,
  }),
  buildScene('breeding/cycle-menu', [/Isolde.*Open/, 'Cycle options']),
  buildScene('breeding/flush', [
    /Isolde.*Open/,
    'Add event',
    'Embryo flushed',
    'Add an embryo',
    'Add an embryo',
  ]),
  buildScene('breeding/second-cycle', ['New cycle', 'Mare', ['Isolde', 'radio'], 'Save']),
  buildScene('breeding/embryos', [EMBRYOS]),
  buildScene('breeding/embryos-empty', [EMBRYOS], NEW_STABLE),
  buildScene('breeding/embryo', [EMBRYOS, /B-\d\d-2/]),
  buildScene('breeding/embryo-bought', [EMBRYOS, 'Add a bought embryo', 'Save']),
  buildScene('breeding/recipient', [EMBRYOS, /B-\d\d-2/, 'Start cycle from embryo']),
  buildScene('breeding/transfer', [
    EMBRYOS,
    /B-\d\d-2/,
    'Start cycle from embryo',
    ['Ember', 'radio'],
    'Embryo transfer',
  ]),
  { name: 'breeding/horse-tab', runSteps: (app) => openHorse(app, 'Bella', 'Breeding') },
];
