import { encodeVariant } from './encoding';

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
