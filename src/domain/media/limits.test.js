import { getMediaLimitError } from './limits';

test.each([
  [{ kind: 'photo', byteCount: 20_971_520 }, null],
  [{ kind: 'photo', byteCount: 20_971_521 }, 'A photo can be up to 20 MB.'],
  [{ kind: 'video', byteCount: 524_288_000, durationSec: 300 }, null],
  [{ kind: 'video', byteCount: 524_288_001, durationSec: 10 }, 'A video can be up to 500 MB.'],
  [{ kind: 'video', byteCount: 1, durationSec: 301 }, 'A video can be up to 5 minutes long.'],
])('the limit error of %j is %s', (asset, expectedError) => {
  expect(getMediaLimitError(asset)).toBe(expectedError);
});
