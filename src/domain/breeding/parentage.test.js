import { buildBreedingCycle, buildEmbryo, buildHorse } from '../../../test/support/factories';
import { getCycleParentage } from './parentage';

const HORSES = {
  bella: buildHorse({ name: 'Bella Donna' }),
  hazel: buildHorse({ id: 'hazel', name: 'Hazel' }),
};
const transfer = buildBreedingCycle({ mareId: 'hazel', method: 'embryoTransfer' });

test.each([
  [
    'the mare after an insemination',
    { cycle: buildBreedingCycle({ mareId: 'hazel' }) },
    { damId: 'hazel', damName: 'Hazel' },
  ],
  [
    'the donor after a transfer',
    { cycle: transfer, embryo: buildEmbryo() },
    { damId: 'bella', damName: 'Bella Donna' },
  ],
  [
    'the copied name of a deleted donor',
    { cycle: transfer, embryo: buildEmbryo({ donorMareId: 'deleted' }) },
    { damId: null, damName: 'Bella' },
  ],
  ['unknown after a transfer without an embryo record', { cycle: transfer }, { damId: null, damName: null }],
])('the dam is %s', (_description, details, expected) => {
  expect(getCycleParentage(details, (horseId) => HORSES[horseId])).toMatchObject(expected);
});
