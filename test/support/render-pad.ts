import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from './render-app';

const CANVAS_LAYOUT = { x: 0, y: 0, width: 358, height: 560 };

/** Renders the Pad with `nodes` in the mix and nothing to undo. Jest has no layout, so this reports the canvas size. */
export async function renderPad(nodes = [], options = {}) {
  function prepareState({ stores }) {
    for (const node of nodes) stores.mix.getState().addNode(node);
    stores.mix.setState({ undoStack: [] });
  }

  const app = await renderApp('/', { ...options, prepareState });
  await fireEvent(screen.getByTestId('pad-area'), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  return { ...app, getNodes: () => app.stores.mix.getState().mix.nodes };
}

/** Runs the gesture `testId` from its beginning to its end at `point`. */
export function performGesture(testId, point) {
  return act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [point]);
    // The worklets mock delivers `scheduleOnRN` calls as microtasks, which Jest's fake timers hold back.
    jest.runAllTicks();
  });
}
