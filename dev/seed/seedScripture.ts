import type { SeedStep } from './community';

export const seedScripture: SeedStep = async () => undefined;
