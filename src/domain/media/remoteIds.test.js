import { buildMedia } from '../../../test/support/factories';
import { getVerifiedRemoteId } from './remoteIds';

test('getVerifiedRemoteId accepts a key of the record’s stable, scope and author', () => {
  const media = buildMedia({ remoteId: 'hilltop/horse:bella/anna/1' });

  expect(getVerifiedRemoteId({ stableId: 'hilltop', media, variant: 'display' })).toBe(
    'hilltop/horse:bella/anna/1',
  );
});

test.each([
  'other/horse:bella/anna/1',
  'hilltop/horse:casimir/anna/1',
  'hilltop/horse:bella/tom/1',
  'hilltop/horse:bella/anna/..',
  null,
])('getVerifiedRemoteId rejects %s', (remoteId) => {
  expect(
    getVerifiedRemoteId({ stableId: 'hilltop', media: buildMedia({ remoteId }), variant: 'display' }),
  ).toBeNull();
});
