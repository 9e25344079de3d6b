import { createComposer } from './composerStore';
import { registerCleanup } from '../../../../tests/support/cleanup';
import { createTestUser } from '../../../../tests/support/fixtures';
import { createImageUri } from '../../../../tests/support/imageMocks';
import { startHeadlessApp } from '../../../../tests/support/testDevice';

/** A life composer that has closed before its picker returned an image. */
async function closeWhilePicking(body: string) {
  const user = await createTestUser();
  const session = (await startHeadlessApp({ user })).getSession();
  const composer = createComposer(session, 'life', {});
  let resolveSelection: (uris: string[]) => void;
  composer.updateContent({ body });
  const staging = composer.addPhotos(new Promise((resolve) => (resolveSelection = resolve)));
  composer.close();
  return {
    session,
    postId: composer.state.getState().version.id,
    getDrafts: () => session.posts.ownPosts.getState().drafts,
    finishPicking() {
      resolveSelection([createImageUri()]);
      return staging;
    },
  };
}

it.each(['', 'A walk by the river'])('adds the photo to the closed draft "%s"', async (body) => {
  const { getDrafts, finishPicking } = await closeWhilePicking(body);

  await finishPicking();

  expect(getDrafts()).toMatchObject([{ body, photos: [{ width: 800 }] }]);
});

it('adds the photo to the newer text of a draft that was opened again', async () => {
  const { session, postId, getDrafts, finishPicking } = await closeWhilePicking('A walk');
  const composer = createComposer(session, 'life', { postId });
  registerCleanup(composer.watchChanges());
  composer.updateContent({ body: 'A walk by the river' });

  await finishPicking();

  const expectedContent = { body: 'A walk by the river', photos: [{ width: 800 }] };
  expect(composer.state.getState().content).toMatchObject(expectedContent);
  expect(getDrafts()).toMatchObject([expectedContent]);
});

it('does not restore a draft that was discarded in the meantime', async () => {
  const { session, getDrafts, finishPicking } = await closeWhilePicking('A walk');
  session.posts.deletePost(getDrafts()[0]);

  await finishPicking();

  expect(getDrafts()).toEqual([]);
});
