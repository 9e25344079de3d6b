import { screen } from '@testing-library/react-native';

import { createMemberProject } from './memberProject';
import { enterText, pressButton } from './renderApp';
import { createTranslationDocuments } from './scriptureFixtures';

/** A project whose English translation has these books. */
export async function createReaderProject(bookIds = ['Ruth', 'Jude', 'Rev']) {
  const project = await createMemberProject();
  await project.writeDocuments(createTranslationDocuments('en', bookIds));
  return project;
}

/** Call with the reader open. */
export async function goToReference(reference: string) {
  await pressButton(/go to another chapter$/);
  await enterText('Passage reference', reference);
  await pressButton(/^Read /);
}

/** Call on the Feed. */
export async function openReader(reference: string) {
  await pressButton('Bible');
  await goToReference(reference);
}

/** `reference` as the sample text has it: `Ruth 1:2`. */
export function pressVerse(reference: string) {
  return pressButton(new RegExp(`Sample ${reference}\\.`));
}

export function findVerse(reference: string, description: string) {
  return screen.findByLabelText(new RegExp(`Sample ${reference}\\., ${description}$`));
}
