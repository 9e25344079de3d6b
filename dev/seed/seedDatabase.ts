import { DEFAULT_COMMUNITIES, type Community, type SeedStep } from './community';
import { seedComments } from './seedComments';
import { seedConversations } from './seedConversations';
import { seedHighlights } from './seedHighlights';
import { seedAccounts, seedGroups } from './seedMembers';
import { seedNotes } from './seedNotes';
import { seedPhotos } from './seedPhotos';
import { seedPosts } from './seedPosts';
import { seedPrayers } from './seedPrayers';
import { seedReadStates } from './seedReadStates';
import { seedRelationships } from './seedRelationships';
import { seedReports } from './seedReports';
import { seedSchedules } from './seedSchedules';
import { seedTranslations } from './seedTranslations';
import { connectAdminFirestore } from '../adminFirestore';
import type { EmulatorEnvironment } from '../emulators';

/** In order. Counts, attendance and notifications come from the real triggers. */
const SEED_STEPS: Record<string, SeedStep> = {
  seedTranslations,
  seedAccounts,
  seedGroups,
  seedPosts,
  seedRelationships,
  seedComments,
  seedPhotos,
  seedConversations,
  seedNotes,
  seedSchedules,
  seedHighlights,
  seedReports,
  seedPrayers,
  seedReadStates,
};

/** Runs each step once for each community. */
export async function seedDatabase(
  environment: EmulatorEnvironment,
  communities: Community[] = DEFAULT_COMMUNITIES,
): Promise<void> {
  const firestore = connectAdminFirestore(environment);
  for (const community of communities) {
    for (const [stepName, runStep] of Object.entries(SEED_STEPS)) {
      const markerRef = firestore.doc(`seedSteps/${community.id}-${stepName}`);
      if ((await markerRef.get()).exists) continue;
      await runStep(firestore, community);
      await markerRef.set({});
    }
  }
}
