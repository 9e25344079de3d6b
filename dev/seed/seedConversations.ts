import type { SeedStep } from './community';

export const seedConversations: SeedStep = async () => undefined;
