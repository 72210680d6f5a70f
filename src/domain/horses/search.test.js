import { buildHorse } from '../../../test/support/factories';
import { searchEntries } from '../text/search';
import { buildHorseEntry, filterHorseEntries } from './search';
import { listTags } from './tags';

const HORSES = [
  buildHorse({ name: 'Zoë', microchip: '040098100123456', tags: ['Livery'] }),
  buildHorse({
    name: 'Casimir',
    sex: 'gelding',
    status: 'forSale',
    sireName: 'Clarimo',
    tags: ['livery', 'Eventer'],
  }),
  buildHorse({ name: 'Isolde', registrationNumbers: [{ body: 'FEI', number: '104PV85' }] }),
];
const ENTRIES = HORSES.map(buildHorseEntry);

const listNames = (entries) => entries.map(({ horse }) => horse.name);

test.each([
  ['a name without its accent', 'ZOE', ['Zoë']],
  ['part of a microchip with spaces', '098 100', ['Zoë']],
  ['a sire', 'clar', ['Casimir']],
  ['a registration', '104pv', ['Isolde']],
  ['a tag', 'livery', ['Zoë', 'Casimir']],
  ['nothing across two fields', 'casimirclarimo', []],
])('search finds %s', (_description, query, expectedNames) => {
  expect(listNames(searchEntries(ENTRIES, query))).toEqual(expectedNames);
});

test.each([
  [{ sex: 'mare' }, ['Zoë', 'Isolde']],
  [{ status: 'forSale' }, ['Casimir']],
  [{ tag: 'LIVERY' }, ['Zoë', 'Casimir']],
  [{ sex: 'mare', tag: 'Livery' }, ['Zoë']],
])('the filters %j leave %j', (filters, expectedNames) => {
  expect(listNames(filterHorseEntries(ENTRIES, filters))).toEqual(expectedNames);
});

test.each([
  ['Émir', 'E'],
  ['7 Up', '#'],
])('%s is indexed under %s', (name, expectedInitial) => {
  expect(buildHorseEntry(buildHorse({ name })).initial).toBe(expectedInitial);
});

test('listTags merges spellings that differ in case', () => {
  expect(listTags(HORSES)).toEqual(['Eventer', 'Livery']);
});
