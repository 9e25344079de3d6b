export function GroupReportsRow(_props: { groupId: string }): null {
  return null;
}
