import type { SeedStep } from './community';

export const seedNotes: SeedStep = async () => undefined;
