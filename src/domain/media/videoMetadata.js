// An MP4 or QuickTime file is a tree of boxes. Each starts with its 32-bit size and a four-letter type.
const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const CONTAINER_TYPES = ['moov', 'trak'];
// Android stores the location in "udta", iOS in "meta", and editors in an XMP "uuid" box.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const FREE_TYPE_BYTES = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

function readNumber(file, byteCount) {
  return file.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
}

/** A size of 1 means that a 64-bit size follows, and 0 that the box extends to `parentEnd`. */
function readBox(file, start, parentEnd) {
  file.offset = start;
  const shortSize = readNumber(file, 4);
  const type = String.fromCharCode(...file.readBytes(4));
  if (shortSize === 1) {
    return { type, contentStart: start + LARGE_HEADER_SIZE, end: start + readNumber(file, 8) };
  }
  return { type, contentStart: start + HEADER_SIZE, end: shortSize === 0 ? parentEnd : start + shortSize };
}

/**
 * Blanks the metadata of a video, where cameras record the location. No box changes size, so nothing is
 * re-encoded. `file` is an open handle: `{ size, offset, readBytes, writeBytes }`.
 */
export function eraseVideoMetadata(file, parentStart = 0, parentEnd = file.size) {
  let start = parentStart;
  while (start + HEADER_SIZE <= parentEnd) {
    const { type, contentStart, end } = readBox(file, start, parentEnd);
    if (end < contentStart || end > parentEnd) {
      return;
    }
    if (CONTAINER_TYPES.includes(type)) {
      eraseVideoMetadata(file, contentStart, end);
    } else if (METADATA_TYPES.includes(type)) {
      file.writeBytes(new Uint8Array(end - contentStart));
      file.offset = start + 4;
      file.writeBytes(FREE_TYPE_BYTES);
    }
    start = end;
  }
}
