import { buildBox, openBuffer } from '../../../test/support/fakes/videoFile';
import { eraseVideoMetadata } from './videoMetadata';

const LOCATION = '+52.2053+000.1218/';
const BLANK_BOX = buildBox('free', '\0'.repeat(LOCATION.length));
const FRAMES = buildBox('mdat', 'frames with udta in them');

function eraseFromBoxes(...boxes) {
  const video = Buffer.concat(boxes);
  eraseVideoMetadata(openBuffer(video));
  return video;
}

test.each(['udta', 'meta'])('a %s box of the movie is blanked and the frames are unchanged', (type) => {
  expect(eraseFromBoxes(FRAMES, buildBox('moov', buildBox(type, LOCATION)))).toEqual(
    Buffer.concat([FRAMES, buildBox('moov', BLANK_BOX)]),
  );
});

test('the metadata of a track is blanked', () => {
  expect(eraseFromBoxes(buildBox('moov', buildBox('trak', buildBox('meta', LOCATION))))).toEqual(
    buildBox('moov', buildBox('trak', BLANK_BOX)),
  );
});

test('metadata after a box with a 64-bit size is blanked', () => {
  const largeBox = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x16frames', 'latin1');

  expect(eraseFromBoxes(largeBox, buildBox('moov', buildBox('udta', LOCATION))).includes(LOCATION)).toBe(
    false,
  );
});

test('a file of another format is unchanged', () => {
  expect(eraseFromBoxes(Buffer.from('not a video at all')).toString()).toBe('not a video at all');
});
