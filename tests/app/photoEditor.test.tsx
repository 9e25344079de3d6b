import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { attachPhotos, finishEdit, launchLifeComposer } from '../support/lifeComposer';
import { pressButton, pressControl } from '../support/renderApp';

describe('the photo editor', () => {
  async function launchEditor() {
    const composer = await launchLifeComposer();
    await attachPhotos(1);
    await pressButton('Edit photo 1');
    return composer;
  }

  it('stores the rotation and the chosen shape', async () => {
    const { publishPost } = await launchEditor();
    await pressButton('Rotate');
    await pressControl('radio', '4:5');
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ width: 600, height: 750 }]);
  });

  it('crops by dragging a corner', async () => {
    const { publishPost } = await launchEditor();
    // With its 22-point margins, the canvas shows the photo at half of its size.
    const layout = { width: 444, height: 600 };
    fireEvent(await screen.findByTestId('crop-canvas'), 'layout', { nativeEvent: { layout } });
    await screen.findByLabelText('Crop area');

    const translation = { translationX: -100, translationY: -50 };
    fireGestureHandler(getByGestureTestId('crop-bottomRight'), [
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]);
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ width: 600, height: 500 }]);
  });

  it('draws the chosen brightness in the feed', async () => {
    const { publishPost } = await launchEditor();
    // The slider's middle, 100, is the photo's own brightness.
    fireEvent(await screen.findByLabelText('Brightness'), 'valueChange', 60);
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ brightness: -40 }]);
    expect(await screen.findByTestId('brightness-overlay')).toHaveStyle({ opacity: 0.2 });
  });

  it('resets an earlier edit to the picked photo', async () => {
    const { publishPost } = await launchEditor();
    await pressControl('radio', '1:1');
    await finishEdit();

    await pressButton('Edit photo 1');
    await pressButton('Reset');
    await finishEdit();

    expect((await publishPost()).photos).toMatchObject([{ width: 800, height: 600 }]);
  });

  it('asks before Android’s Back drops an edit', async () => {
    await launchEditor();
    await pressButton('Rotate');

    fireEvent(screen.getByText('Rotate'), 'requestClose');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const { publishPost } = await launchEditor();
    await pressButton('Rotate');
    await pressButton('Cancel');

    expect((await publishPost()).photos).toMatchObject([{ width: 800, height: 600 }]);
  });
});
