/** Returns an MP4 box of `type` that holds `children`, which are boxes or text. */
export function buildBox(type, ...children) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    ...children.map((child) => Buffer.from(child)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

/** Returns an expo-file-system FileHandle on `buffer`. */
export function openBuffer(buffer) {
  const handle = {
    size: buffer.length,
    offset: 0,
    readBytes(byteCount) {
      handle.offset += byteCount;
      return buffer.subarray(handle.offset - byteCount, handle.offset);
    },
    writeBytes(bytes) {
      buffer.set(bytes, handle.offset);
      handle.offset += bytes.length;
    },
    close() {},
  };
  return handle;
}
