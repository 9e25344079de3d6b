import { screen } from '@testing-library/react-native';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';
import { openDirectConversationContract } from '@streamside/domain/conversations/conversationCallables';

import { createComment } from '@/services/comments/commentDocuments';
import { writeReaction } from '@/services/comments/reactionDocuments';
import { createMessage } from '@/services/conversations/messages';
import { invokeCallable } from '@/services/firebase/requests';
import { createBlock } from '@/services/moderation/blocks';

import { openSettings } from '../support/alertFixtures';
import { getRefusalReason } from '../support/fixtures';
import {
  createGroupWithPost,
  postTestComment,
  REPORTED_POST_BODY,
  sendTestMessage,
} from '../support/moderationFixtures';
import { choosePostAction } from '../support/postActions';
import { pressButton, pressTab, renderApp } from '../support/renderApp';

describe('blocking', () => {
  it('hides the blocked user’s posts at once', async () => {
    const { member } = await createGroupWithPost();
    await renderApp({ user: member });
    await screen.findByText('Marcus Bell');

    await choosePostAction(REPORTED_POST_BODY, 'Block Marcus Bell');
    await pressButton('Block');
    await pressButton('Go back');

    await screen.findAllByRole('tab');
    expect(screen.queryByText(REPORTED_POST_BODY)).toBeNull();
  });

  it('hides the blocked user’s comments', async () => {
    const { leader, member, postId } = await createGroupWithPost();
    await postTestComment(leader, postId, 'From the blocked user');
    await postTestComment(member, postId, 'From me');
    await createBlock(member, leader.userId);
    await renderApp({ user: member });

    await pressButton(new RegExp(REPORTED_POST_BODY));

    await screen.findByText('From me');
    expect(screen.queryByText('From the blocked user')).toBeNull();
  });

  it('hides the blocked user’s messages in the group chat', async () => {
    const { leader, author, member, groupId } = await createGroupWithPost();
    await sendTestMessage(author, getGroupConversationId(groupId), 'From the blocked user');
    await sendTestMessage(leader, getGroupConversationId(groupId), 'From the leader');
    await createBlock(member, author.userId);
    await renderApp({ user: member });

    await pressTab(/^Messages/);
    await pressButton(/Tuesday QT/);

    await screen.findByText('From the leader');
    expect(screen.queryByText('From the blocked user')).toBeNull();
  });

  it('makes the server refuse the blocked user’s comment, reaction and direct message', async () => {
    const { author, member, postId } = await createGroupWithPost();
    const { conversationId } = await invokeCallable(member, openDirectConversationContract, {
      userId: author.userId,
    });
    await createBlock(author, member.userId);
    const message = { id: 'message', senderId: member.userId, body: 'Hello', photo: null };

    const attempts = [
      createComment(member, { id: 'comment', postId, parentCommentId: null, body: 'Hello' }),
      writeReaction(member, postId, 'amen', true),
      createMessage(member, conversationId, {
        ...message,
        replyToId: null,
        sentAt: 0,
        erasedAt: null,
      }),
    ];

    expect(await Promise.all(attempts.map(getRefusalReason))).toEqual(
      attempts.map(() => 'permission-denied'),
    );
  });

  it('shows the posts again after an unblock in Settings', async () => {
    const { member, author } = await createGroupWithPost();
    await createBlock(member, author.userId);
    await renderApp({ user: member });
    await openSettings();
    await pressButton('Blocked users');

    await pressButton('Unblock Marcus Bell');
    await screen.findByText('You haven’t blocked anyone');
    await pressButton('Back');
    await pressButton('Back');
    await pressTab(/^Feed/);

    expect(await screen.findByText(REPORTED_POST_BODY)).toBeOnTheScreen();
  });
});
