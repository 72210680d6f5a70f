import { toImportedFields } from '../../domain/contacts/deviceImport';
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes';
import { saveEdit, saveEdits } from '../mutations/thunks';

/** Saves `fields` over `baseRecord`, or as a new contact when that is undefined. Returns the contact's id. */
export function saveContact({ baseRecord, fields }) {
  return (dispatch, _getState, { createId }) => {
    const change = baseRecord
      ? buildUpdate('contacts', baseRecord, fields)
      : buildCreate('contacts', createId(), fields);
    dispatch(saveEdit({ label: `${baseRecord ? 'Edit' : 'Add'} ${fields.name}`, changes: [change] }));
    return change.id;
  };
}

export function deleteContact(contact) {
  return saveEdit({ label: `Delete ${contact.name}`, changes: [buildDelete('contacts', contact)] });
}

export function importContacts(deviceContacts, type) {
  return (dispatch, _getState, { createId }) => {
    const edits = deviceContacts.map((contact) => ({
      label: `Add ${contact.name}`,
      changes: [buildCreate('contacts', createId(), toImportedFields(contact, type))],
    }));
    dispatch(saveEdits(edits));
  };
}
