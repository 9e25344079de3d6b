export function NoteList(): null {
  return null;
}
