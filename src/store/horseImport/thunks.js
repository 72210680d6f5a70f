import { splitIntoChunks } from '../../domain/arrays';
import { mapBatches } from '../../domain/batches';
import { buildCreate } from '../../domain/records/changes';
import { formatCount } from '../../domain/text/format';
import { saveEdits } from '../mutations/thunks';
import { selectStableId } from '../session/selectors';

const HORSES_PER_MUTATION = 20;
const HORSES_PER_BATCH = 200;

/** Queues the creation of `horses`. `onProgress` receives the number queued so far. */
export function importHorses(horses, onProgress) {
  return (dispatch, getState, { createId }) => {
    const stableId = selectStableId(getState());

    function buildEdit(chunk) {
      const changes = chunk.map((horse) => buildCreate('horses', createId(), horse));
      return { stableId, label: `Import ${formatCount(chunk.length, 'horse')}`, changes };
    }

    return mapBatches(horses, {
      batchSize: HORSES_PER_BATCH,
      processBatch: (batch) =>
        dispatch(saveEdits(splitIntoChunks(batch, HORSES_PER_MUTATION).map(buildEdit))),
      onProgress,
    });
  };
}
