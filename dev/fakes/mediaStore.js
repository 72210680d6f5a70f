import { createMediaStore } from '../../src/services/mediaStore';

const SLOW_STEP_COUNT = 25;
const SLOW_STEP_MS = 400;

/** Returns `mediaStore` with `setMode(mode)`, which makes its uploads "normal", "slow" or "failing". */
export function addUploadModes(mediaStore, initialMode = 'normal') {
  let mode = initialMode;

  async function simulateProgress(onProgress, signal) {
    for (let step = 0; step < SLOW_STEP_COUNT && mode === 'slow' && !signal?.aborted; step += 1) {
      onProgress(step / SLOW_STEP_COUNT);
      await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_MS));
    }
  }

  return {
    ...mediaStore,

    setMode(nextMode) {
      mode = nextMode;
    },

    async upload(file, onProgress, signal) {
      if (onProgress) {
        await simulateProgress(onProgress, signal);
      }
      if (mode === 'failing' || signal?.aborted) {
        throw new Error(`Upload to scope ${file.scope} was interrupted in mode "${mode}"`);
      }
      return mediaStore.upload(file, onProgress, signal);
    },
  };
}

/**
 * Returns the development MediaStore. The emulated functions point its URLs at the local media server.
 * EXPO_PUBLIC_MEDIA_MODE=slow or EXPO_PUBLIC_MEDIA_MODE=failing sets its mode.
 */
export function createFakeMediaStore({ callFunction, mediaFiles }) {
  return addUploadModes(createMediaStore({ callFunction, mediaFiles }), process.env.EXPO_PUBLIC_MEDIA_MODE);
}
