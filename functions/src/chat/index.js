import { z } from 'zod';
import { idSchema } from '../../../src/domain/records/fieldSchemas';
import { isOwner } from '../../../src/domain/team/roles';
import { defineCallable } from '../common/callable';
import { defineRecordTrigger } from '../common/recordTrigger';
import { releaseAttachment } from '../media/releaseMedia';
import { updateMentionNotifications } from '../notifications/mentionNotifications';
import { removeMessage } from './removeMessage';
import { updateChannel } from './updateChannel';

export function createChatFunctions({ pushTransport }) {
  return {
    removeMessage: defineCallable(
      { schema: z.object({ stableId: idSchema, messageId: idSchema }), isAllowed: isOwner },
      removeMessage,
    ),
    handleMessageWrite: defineRecordTrigger({ collection: 'messages' }, async (write) => {
      await updateChannel({ stableId: write.stableId, channel: write.record.channel });
      await updateMentionNotifications({ ...write, pushTransport });
      await releaseAttachment(write);
    }),
  };
}
