import { splitIntoChunks } from './arrays';

/** Resolves in a later task, after the screen has drawn and handled any touch. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns `processBatch(batch)` for each batch of `items`, yielding before each so that the screen stays
 * responsive. `onProgress` receives the number of processed items.
 */
export async function mapBatches(items, { batchSize, processBatch, onProgress }) {
  const results = [];
  for (const batch of splitIntoChunks(items, batchSize)) {
    await yieldToEventLoop();
    results.push(processBatch(batch));
    onProgress?.(Math.min(items.length, results.length * batchSize));
  }
  return results;
}
