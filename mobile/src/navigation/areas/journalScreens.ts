import { ExportScreen } from '@/screens/export/ExportScreen';
import { NoteEditorScreen } from '@/screens/notes/NoteEditorScreen';

import type { ScreenMap } from '../screenMap';

export const JOURNAL_SCREENS: ScreenMap = {
  NoteEditor: NoteEditorScreen,
  Export: ExportScreen,
};
