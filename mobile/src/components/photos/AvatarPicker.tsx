export function AvatarPicker(_props: { displayName: string }): null {
  return null;
}
