import { buildHorse } from '../../../test/support/factories';
import { buildAncestorChanges } from './changes';
import { applyAncestorChange, listParentCandidates, setAncestor } from './edits';
import { listRepeatedAncestors } from './repeats';
import { ANCESTOR_PATHS, buildNameFields, buildPedigree, formatPathLabel } from './tree';

const bella = buildHorse({
  sireName: 'Cardento',
  damName: 'Odette',
  ancestorNames: { ss: 'Capitol I', sss: 'Capitano' },
});
const juniper = buildHorse({
  id: 'juniper',
  name: 'Juniper',
  damId: 'bella',
  damName: 'Bella',
  damsireName: 'Cardento',
});

function createLookup(...horses) {
  return (horseId) => horses.find(({ id }) => id === horseId);
}

describe('buildPedigree', () => {
  test('a linked parent brings its own ancestors', () => {
    expect(buildPedigree(juniper, createLookup(bella))).toMatchObject({
      d: { name: 'Bella', horseId: 'bella' },
      dd: { name: 'Odette', horseId: null },
      dss: { name: 'Capitol I' },
    });
  });

  test('the current name of a linked parent replaces the stored copy', () => {
    expect(buildPedigree(juniper, createLookup({ ...bella, name: 'Bella Donna' })).d.name).toBe(
      'Bella Donna',
    );
  });

  test('the stored copies replace a parent that is deleted or not shared', () => {
    expect(buildPedigree(juniper, createLookup())).toMatchObject({
      d: { name: 'Bella', horseId: null },
      ds: { name: 'Cardento' },
    });
  });

  test('a link that closes a cycle is not followed', () => {
    const cyclicBella = { ...bella, damId: 'juniper', damName: 'Juniper' };

    expect(buildPedigree(juniper, createLookup(cyclicBella, juniper)).dd).toEqual({
      path: 'dd',
      name: 'Juniper',
      horseId: null,
    });
  });
});

test('ancestorNames holds the eleven positions that have no field', () => {
  expect(Object.keys(buildNameFields((path) => path).ancestorNames)).toHaveLength(11);
});

test('each ancestor has its own label', () => {
  expect(new Set(ANCESTOR_PATHS.map(formatPathLabel)).size).toBe(14);
});

describe('setAncestor', () => {
  const getHorse = createLookup(bella);
  const linkedBella = { name: 'Bella', horseId: 'bella' };

  test('linking a parent stores the names of its ancestors', () => {
    expect(
      setAncestor({ horse: buildHorse({ id: 'foal' }), path: 'd', ancestor: linkedBella, getHorse }),
    ).toEqual({
      damId: 'bella',
      sireName: null,
      damName: 'Bella',
      damsireName: 'Cardento',
      ancestorNames: { dd: 'Odette', dss: 'Capitol I' },
    });
  });

  test('linking the horse whose name was typed keeps the typed ancestors that it lacks', () => {
    const horse = buildHorse({ id: 'foal', damName: 'bella', ancestorNames: { ddd: 'Karina' } });

    expect(setAncestor({ horse, path: 'd', ancestor: linkedBella, getHorse }).ancestorNames.ddd).toBe(
      'Karina',
    );
  });

  test('replacing a linked parent clears its ancestors', () => {
    expect(setAncestor({ horse: juniper, path: 'd', ancestor: { name: 'Fenna' }, getHorse })).toMatchObject({
      damId: null,
      damName: 'Fenna',
      damsireName: null,
    });
  });

  test('correcting a typed parent keeps its ancestors', () => {
    expect(
      setAncestor({ horse: bella, path: 's', ancestor: { name: 'Cardenta' }, getHorse }).ancestorNames,
    ).toEqual({
      ss: 'Capitol I',
      sss: 'Capitano',
    });
  });
});

describe('buildAncestorChanges', () => {
  const getHorse = createLookup(bella);

  test('an ancestor behind a linked parent is written to that parent and copied', () => {
    expect(
      buildAncestorChanges({ horse: juniper, path: 'ds', ancestor: { name: 'Darco' }, getHorse }),
    ).toMatchObject([
      { id: 'bella', changedFields: { sireName: 'Darco' } },
      { id: 'juniper', changedFields: { damsireName: 'Darco' } },
    ]);
  });

  test('clearing an ancestor also clears its copy', () => {
    const [, copyChange] = buildAncestorChanges({
      horse: juniper,
      path: 'ds',
      ancestor: { name: null },
      getHorse,
    });

    expect(copyChange.changedFields.damsireName).toBeNull();
  });
});

test('applyAncestorChange keeps a name that only the offspring knows', () => {
  const horse = { ...juniper, ancestorNames: { ddd: 'Karina' } };

  expect(
    applyAncestorChange({ horse, path: 'd', ancestor: bella, previousAncestor: bella }).ancestorNames.ddd,
  ).toBe('Karina');
});

describe('listParentCandidates', () => {
  const horses = [
    { ...bella, damId: 'granddaughter' },
    juniper,
    buildHorse({ id: 'granddaughter', damId: 'juniper' }),
    buildHorse({ id: 'ember' }),
    buildHorse({ id: 'monty', sex: 'gelding', status: 'retired' }),
  ];
  const listCandidateIds = (side) =>
    listParentCandidates({ horses, horseId: 'bella', side }).map(({ id }) => id);

  test('a horse and its descendants cannot be its dam, even in a cycle', () => {
    expect(listCandidateIds('d')).toEqual(['ember']);
  });

  test('a retired gelding can be a sire', () => {
    expect(listCandidateIds('s')).toEqual(['monty']);
  });
});

describe('listRepeatedAncestors', () => {
  const listRepeats = (fields) => listRepeatedAncestors(buildPedigree(buildHorse(fields), createLookup()));

  test('the notation lists the generations, the sire’s side first', () => {
    expect(listRepeats({ damsireName: 'Lord', ancestorNames: { sds: 'Lord' } })).toEqual([
      { name: 'Lord', paths: ['sds', 'ds'], notation: '3 × 2', description: 'Appears on both sides' },
    ]);
  });

  test('the parents of a repeated ancestor are not listed again', () => {
    const repeats = listRepeats({
      damsireName: 'Lord',
      ancestorNames: { ss: 'Lord', sss: 'Ladykiller', dss: 'Ladykiller' },
    });

    expect(repeats).toMatchObject([{ name: 'Lord', notation: '2 × 2' }]);
  });

  test.each([
    [
      'equal names with different sires',
      { damsireName: 'Lord', ancestorNames: { ss: 'Lord', sss: 'Ladykiller', dss: 'Darco' } },
    ],
    ['a sire and a dam of one name', { ancestorNames: { sss: 'Sunny', ddd: 'Sunny' } }],
    ['two unknown ancestors', { ancestorNames: { sss: 'Unknown', dds: 'unknown' } }],
  ])('%s are not a repeat', (_description, fields) => {
    expect(listRepeats(fields)).toEqual([]);
  });
});
