export function FollowSuggestions(): null {
  return null;
}
