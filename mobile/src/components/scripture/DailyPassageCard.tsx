export function DailyPassageCard(_props: { targetGroupId?: string }): null {
  return null;
}
