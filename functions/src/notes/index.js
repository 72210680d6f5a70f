import { z } from 'zod';
import { idSchema } from '../../../src/domain/records/fieldSchemas';
import { isOwner, isStaff } from '../../../src/domain/team/roles';
import { defineCallable } from '../common/callable';
import { defineRecordTrigger } from '../common/recordTrigger';
import { releaseAttachment } from '../media/releaseMedia';
import { updateAlertNotifications } from '../notifications/alertNotifications';
import { removeNote, setNotePinned } from './moderation';

const noteLocationSchema = z.object({ stableId: idSchema, noteId: idSchema });
const pinSchema = noteLocationSchema.extend({ pinned: z.boolean(), isAlert: z.boolean().default(false) });

export function createNoteFunctions({ pushTransport }) {
  return {
    setNotePinned: defineCallable({ schema: pinSchema, isAllowed: isStaff }, setNotePinned),
    removeNote: defineCallable({ schema: noteLocationSchema, isAllowed: isOwner }, removeNote),
    handleNoteWrite: defineRecordTrigger({ collection: 'notes' }, async (write) => {
      await updateAlertNotifications({ ...write, pushTransport });
      await releaseAttachment(write);
    }),
  };
}
