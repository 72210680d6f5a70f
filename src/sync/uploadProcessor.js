export function startUploadProcessor() {
  return () => {};
}
