import { selectHorse } from '../../src/store/horses/selectors';
import { saveEdit } from '../../src/store/mutations/thunks';
import { buildUpdate } from '../../src/domain/records/changes';

/** Queues an edit of the horse "bella" on `client`, based on `baseRecord` or on what it shows now. */
export function editBella(client, fields, baseRecord = client.select(selectHorse, 'bella')) {
  client.dispatch(saveEdit({ label: 'Edit Bella', changes: [buildUpdate('horses', baseRecord, fields)] }));
}
