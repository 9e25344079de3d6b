import { createTestGroup, createTestPost, createTestUser } from './fixtures';

export const REQUEST_FIELDS = { kind: 'life', category: 'prayer' };

export const getTimeDaysAgo = (dayCount: number) => new Date(Date.now() - dayCount * 86_400_000);

/** Tuesday QT with Hannah Lee, Grace Kim and Daniel Park, and a function that posts a request to it. */
export async function createPrayerGroup() {
  const [hannah, grace, daniel] = await Promise.all(
    ['Hannah Lee', 'Grace Kim', 'Daniel Park'].map((name) => createTestUser(name)),
  );
  const { groupId } = await createTestGroup(hannah, [grace, daniel]);
  const postRequest = (author: { userId: string }, body: string, fields = {}, time = new Date()) =>
    createTestPost(author, { ...REQUEST_FIELDS, body, targetGroupIds: [groupId], ...fields }, time);
  return { hannah, grace, daniel, groupId, postRequest };
}
