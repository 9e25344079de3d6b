import type { SeedStep } from './community';

export const seedRelationships: SeedStep = async () => undefined;
