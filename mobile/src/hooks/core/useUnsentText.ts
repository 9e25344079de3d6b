import { useStore } from 'zustand';

import { useSession } from './appContexts';

/** The text of a comment or message input. It survives leaving the screen and a restart. */
export function useUnsentText(inputId: string): [text: string, setText: (text: string) => void] {
  const { unsentTexts } = useSession();
  const text = useStore(unsentTexts.state, (texts) => texts[inputId] ?? '');
  function setText(nextText: string): void {
    if (nextText === '') unsentTexts.removeRecord(inputId);
    else void unsentTexts.putRecords({ [inputId]: nextText });
  }
  return [text, setText];
}
