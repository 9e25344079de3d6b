import type { SeedStep } from './community';

export const seedPhotos: SeedStep = async () => undefined;
