import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { createBlock } from '@/services/moderation/blocks';

import { readDocument, writeDocuments } from '../support/database';
import {
  createGroupWithPost,
  createReportedPost,
  postTestComment,
  readGroupReports,
  readReportEmails,
  REPORTED_POST_BODY,
  sendTestMessage,
} from '../support/moderationFixtures';
import { choosePostAction } from '../support/postActions';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';

const SPAM_REASON = 'Spam, selling or asking for money';
const DETAILS_LABEL = 'Details for the support team';

const waitUntilAbsent = (text: string) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function openReportForm() {
  const group = await createGroupWithPost();
  const device = await renderApp({ user: group.member });
  await choosePostAction(REPORTED_POST_BODY, 'Report post');
  return { ...group, device };
}

async function openGroupReports() {
  await pressTab(/^Groups/);
  await pressButton(/Tuesday QT/);
  await pressTab(/^Admin/);
  await pressButton(/Reports/);
}

describe('reporting', () => {
  it('sends the reason and the details to support', async () => {
    const { member } = await openReportForm();

    await pressControl('radio', SPAM_REASON);
    await enterText(DETAILS_LABEL, 'Third time this week');
    await pressButton('Send report');

    await screen.findByText(/^Report sent/);
    expect(await readReportEmails(member)).toMatchObject([
      { subject: expect.stringContaining('Spam'), text: expect.stringContaining('Third time') },
    ]);
  });

  it('hides the post from its reporter at once', async () => {
    await openReportForm();

    await pressControl('radio', SPAM_REASON);
    await pressButton('Send report');

    await screen.findByText('This post is hidden');
    await pressButton('Go back');
    await screen.findAllByRole('tab');
    expect(screen.queryByText(REPORTED_POST_BODY)).toBeNull();
  });

  it('asks for a reason before it sends', async () => {
    await openReportForm();

    await pressButton('Send report');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose what’s wrong.');
  });

  it('keeps the details and gives the reason when offline', async () => {
    const { device } = await openReportForm();
    await pressControl('radio', SPAM_REASON);
    await enterText(DETAILS_LABEL, 'Third time this week');

    device.goOffline();
    await pressButton('Send report');

    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
    expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Third time this week');
  });

  it('blocks the author too when asked', async () => {
    const { member, author } = await openReportForm();

    await pressControl('radio', SPAM_REASON);
    await pressControl('checkbox', 'Also block Marcus Bell');
    await pressButton('Send report');

    await screen.findByText(/^Report sent/);
    expect(await readDocument(`blocks/${member.userId}_${author.userId}`)).toBeDefined();
  });

  it('does not say that a blocked author’s post was deleted', async () => {
    const { member, author } = await createGroupWithPost();
    await renderApp({ user: member });
    await pressButton(new RegExp(REPORTED_POST_BODY));

    await createBlock(member, author.userId);

    expect(await screen.findByText(/^You blocked its author/)).toBeOnTheScreen();
  });

  it('says that only the block worked when the report fails', async () => {
    const { device } = await openReportForm();
    await pressControl('radio', SPAM_REASON);
    await pressControl('checkbox', 'Also block Marcus Bell');
    device.proxy.refusePath('reportContent');

    await pressButton('Send report');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /blocked, but your report wasn’t sent/,
    );
  });

  it('shows a leader a reported post whose author they blocked', async () => {
    const { leader, author } = await createReportedPost();
    await createBlock(leader, author.userId);
    await renderApp({ user: leader });
    await openGroupReports();

    await pressButton(new RegExp(REPORTED_POST_BODY));

    expect(await screen.findByRole('checkbox', { name: 'Amen' })).toBeOnTheScreen();
  });

  it('reports a message from its menu in the group chat', async () => {
    const { member, author, groupId } = await createGroupWithPost();
    await sendTestMessage(author, getGroupConversationId(groupId), 'Buy now');
    await renderApp({ user: member });
    await pressTab(/^Messages/);
    await pressButton(/Tuesday QT/);

    fireEvent(await screen.findByText('Buy now'), 'longPress');
    await pressButton('Report message');
    await pressControl('radio', SPAM_REASON);
    await pressButton('Send report');

    await screen.findByText(/^Report sent/);
    expect(await readGroupReports(groupId)).toMatchObject([{ target: { type: 'message' } }]);
  });
});

describe('a leader’s review', () => {
  it('removes a reported post from the group', async () => {
    const { leader, author, postId } = await createReportedPost();
    await renderApp({ user: leader });
    await openGroupReports();
    await screen.findByText(SPAM_REASON);

    await pressButton('Remove');
    await screen.findByText('Remove this post from Tuesday QT?');
    await pressButton('Remove');

    await screen.findByText('Nothing to review');
    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([
      `personal_${author.userId}`,
    ]);
  });

  it('closes a report and leaves the post', async () => {
    const { leader, groupId, postId } = await createReportedPost();
    await renderApp({ user: leader });
    await openGroupReports();

    await pressButton('Close report');

    await screen.findByText('Nothing to review');
    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([groupId]);
  });

  it('shows the text as it was reported after its author has made it private', async () => {
    const { leader, author, postId } = await createReportedPost();
    await writeDocuments({
      [`posts/${postId}`]: {
        body: 'A private thought',
        targetGroupIds: [`personal_${author.userId}`],
      },
    });
    await renderApp({ user: leader });

    await openGroupReports();

    await screen.findByText('It was deleted, or is no longer in this group.');
    expect(screen.getByText(REPORTED_POST_BODY)).toBeOnTheScreen();
    expect(screen.queryByText('A private thought')).toBeNull();
  });

  it('takes a post out of the feed from the post’s menu', async () => {
    const { leader } = await createGroupWithPost();
    await renderApp({ user: leader });

    await choosePostAction(REPORTED_POST_BODY, 'Remove post from Tuesday QT');
    await pressButton('Remove');
    await pressButton('Go back');

    await screen.findAllByRole('tab');
    expect(screen.queryByText(REPORTED_POST_BODY)).toBeNull();
  });
});

describe('removal entries', () => {
  it('lets the post’s author remove a comment', async () => {
    const { author, member, postId } = await createGroupWithPost();
    await postTestComment(member, postId, 'An unkind remark');
    await renderApp({ user: author });
    await pressButton(new RegExp(REPORTED_POST_BODY));

    await pressButton('Options for Grace Kim’s comment');
    await pressButton('Remove comment');
    await pressButton('Remove');

    await screen.findByText('Comment removed');
    await waitUntilAbsent('An unkind remark');
  });

  it('offers an ordinary member no removal of a comment', async () => {
    const { leader, member, postId } = await createGroupWithPost();
    await postTestComment(leader, postId);
    await renderApp({ user: member });
    await pressButton(new RegExp(REPORTED_POST_BODY));

    await pressButton('Options for Hannah Lee’s comment');

    await screen.findByText('Report comment');
    expect(screen.queryByText('Remove comment')).toBeNull();
  });
});
