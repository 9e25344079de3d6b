import { z } from 'zod';

import { nameSchema } from '../fields';

/** Every member's name in one document, so that sorting or searching a group costs one read. */
export const memberNamesSchema = z.object({ namesByUserId: z.record(z.string(), nameSchema) });
export type MemberNames = z.infer<typeof memberNamesSchema>;
