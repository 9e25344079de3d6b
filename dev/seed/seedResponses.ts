import type { SeedStep } from './community';

export const seedResponses: SeedStep = async () => undefined;
