import type { SeedStep } from './community';

export const seedReports: SeedStep = async () => undefined;
