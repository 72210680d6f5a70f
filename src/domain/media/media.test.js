import { buildMedia } from '../../../test/support/factories';
import { encodeVariant } from './encoding';
import { getMediaLimitError } from './limits';
import { getVerifiedRemoteId } from './remoteIds';

test.each([
  [{ kind: 'photo', byteCount: 20_971_520 }, null],
  [{ kind: 'photo', byteCount: 20_971_521 }, 'A photo can be up to 20 MB.'],
  [{ kind: 'video', byteCount: 524_288_000, durationSec: 300 }, null],
  [{ kind: 'video', byteCount: 524_288_001, durationSec: 10 }, 'A video can be up to 500 MB.'],
  [{ kind: 'video', byteCount: 1, durationSec: 301 }, 'A video can be up to 5 minutes long.'],
])('the limit error of %j is %s', (asset, expectedError) => {
  expect(getMediaLimitError(asset)).toBe(expectedError);
});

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

describe('encodeVariant', () => {
  function encodeDisplay(sourceSize, getByteCount) {
    const encodeJpeg = async (settings) => ({ ...settings, byteCount: getByteCount(settings) });
    return encodeVariant({ variant: 'display', sourceSize, encodeJpeg });
  }

  test('a large photo is scaled to 1,600 pixels on its long edge', async () => {
    expect(await encodeDisplay({ width: 3000, height: 4000 }, () => 1)).toMatchObject({
      width: 1200,
      height: 1600,
    });
  });

  test('a small photo is not enlarged', async () => {
    expect(await encodeDisplay({ width: 800, height: 600 }, () => 1)).toMatchObject({
      width: 800,
      height: 600,
    });
  });

  test('a detailed photo gets the first quality that meets the byte target', async () => {
    const file = await encodeDisplay({ width: 4000, height: 3000 }, ({ quality }) => quality * 250_000);

    expect(file.quality).toBe(0.5);
  });
});
