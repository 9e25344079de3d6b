import { screen, waitFor } from '@testing-library/react-native';

import { readDocument, readDocuments } from '../support/database';
import { createTestGroup, createTestPost, createTestUser } from '../support/fixtures';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

describe('New sharing', () => {
  it('takes a member through the unread posts, oldest first', async () => {
    const [reader, grace, daniel] = await Promise.all(
      ['Hannah Lee', 'Grace Kim', 'Daniel Park'].map((name) => createTestUser(name)),
    );
    const { groupId } = await createTestGroup(reader, [grace, daniel]);
    const targetGroupIds = [groupId];
    const firstId = await createTestPost(grace, {
      observation: 'From Grace',
      application: 'Call',
      targetGroupIds,
    });
    const secondId = await createTestPost(daniel, {
      observation: 'From Daniel',
      application: 'Visit',
      targetGroupIds,
    });
    await renderApp({ user: reader });

    await pressButton('2 new to read');
    await screen.findByText('From Grace');
    await pressControl('checkbox', 'Amen');
    await pressButton('Next');
    await screen.findByText('From Daniel');
    await pressButton('This blessed me');
    await pressButton('Send');
    await pressButton('Next');
    await screen.findByRole('button', { name: 'Write my meditation' });
    await pressButton('Done');

    await waitFor(() => expect(screen.queryByText(/new to read/)).toBeNull());
    expect(screen.queryAllByLabelText('New')).toHaveLength(0);
    await waitUntil(async () => {
      expect(await readDocuments(`posts/${firstId}/reactions`)).toMatchObject([{ type: 'amen' }]);
      expect(await readDocuments(`posts/${secondId}/comments`)).toMatchObject([
        { body: 'This blessed me' },
      ]);
      expect((await readDocument(`readStates/${reader.userId}`)).readKeys).toHaveLength(2);
    });
  });
});
