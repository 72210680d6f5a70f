import { iterateUnblockedMutations } from '../domain/mutations/ordering';
import { selectMutations } from '../store/mutations/selectors';
import { sendMutation } from '../store/mutations/thunks';
import { getBackoffDelayMs } from './retry';
import { watchState } from './watchState';

const MAX_CONCURRENT_TRANSACTIONS = 24;

/** Sends queued mutations, concurrently where their order does not matter, and retries without a limit. */
export function startMutationProcessor({ store }) {
  const inFlightIds = new Set();
  const retryTimers = new Map();
  const failureCounts = new Map();
  let isStopped = false;

  function scheduleRetry(mutationId) {
    const failureCount = (failureCounts.get(mutationId) ?? 0) + 1;
    failureCounts.set(mutationId, failureCount);
    const timer = setTimeout(() => {
      retryTimers.delete(mutationId);
      sendReadyMutations();
    }, getBackoffDelayMs(failureCount));
    retryTimers.set(mutationId, timer);
  }

  async function processMutation(mutation) {
    inFlightIds.add(mutation.id);
    try {
      // A mutation that already committed must leave the stored queue before a later one is sent.
      // Otherwise a restart could replay it after its id has left the record's `mutationIds`.
      await store.persistor.flush();
      if (!isStopped) {
        await store.dispatch(sendMutation(mutation));
        failureCounts.delete(mutation.id);
      }
    } catch {
      if (!isStopped) {
        scheduleRetry(mutation.id);
      }
    }
    inFlightIds.delete(mutation.id);
    sendReadyMutations();
  }

  function sendReadyMutations() {
    for (const mutation of iterateUnblockedMutations(selectMutations(store.getState()))) {
      // A mutation in backoff keeps its slot, so an unreachable server is not tried with the whole queue.
      if (isStopped || inFlightIds.size + retryTimers.size >= MAX_CONCURRENT_TRANSACTIONS) {
        return;
      }
      if (!mutation.conflict && !inFlightIds.has(mutation.id) && !retryTimers.has(mutation.id)) {
        processMutation(mutation);
      }
    }
  }

  const stopWatching = watchState(store, selectMutations, sendReadyMutations);
  return () => {
    isStopped = true;
    stopWatching();
    retryTimers.forEach((timer) => clearTimeout(timer));
  };
}
