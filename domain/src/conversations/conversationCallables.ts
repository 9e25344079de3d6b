import { z } from 'zod';

import { defineCallable } from '../callable';
import { idSchema } from '../fields';

export const openDirectConversationContract = defineCallable(
  'openDirectConversation',
  z.strictObject({ userId: idSchema }),
  z.object({ conversationId: z.string() }),
);
