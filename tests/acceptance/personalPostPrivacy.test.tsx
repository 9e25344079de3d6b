import { screen } from '@testing-library/react-native';

import { writeDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { resetNativeState } from '../support/nativeState';
import { choosePassage, openMeditationComposer, waitForStoredPosts } from '../support/postActions';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../support/renderApp';

describe('Personal post privacy', () => {
  it('keeps a personal-space meditation out of the All and Following tabs of another member', async () => {
    const [author, reader] = await Promise.all([createTestUser('Grace Kim'), createTestUser()]);
    const { groupId } = await createTestGroup(author, [reader]);
    await createTestPost(author, { rhema: 'For the group', targetGroupIds: [groupId] });
    const follow = { followerId: reader.userId, followeeId: author.userId, createdAt: new Date() };
    await writeDocuments({ [`follows/${reader.userId}_${author.userId}`]: follow });
    const authorDevice = await renderApp({ user: author });
    await openMeditationComposer();
    await choosePassage('John 15:4');
    await enterText('Rhema', 'For my eyes only');
    await pressControl('checkbox', 'Only me');
    await pressButton('Post privately');
    await screen.findByText('For my eyes only');
    await waitForStoredPosts(author, [{ rhema: 'For the group' }, { rhema: 'For my eyes only' }]);
    await authorDevice.terminateApp();
    await resetNativeState();

    await renderApp({ user: reader });

    await screen.findByText('For the group');
    expect(screen.queryByText('For my eyes only')).toBeNull();
    await pressTab('Following');
    await screen.findByText('For the group');
    expect(screen.queryByText('For my eyes only')).toBeNull();
  });
});
