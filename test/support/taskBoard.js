import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { sortByKey } from '../../src/domain/arrays';

// Jest has no layout engine. The row height is the one that setup/nativeModules.js gives FlashList.
const LISTS_LAYOUT = { x: 0, y: 56, width: 390, height: 560 };
const ROW_HEIGHT = 90;

export const DONE_TAB_POINT = { x: 330, y: 22 };

/** Returns a point in the lower half of the card at `index`. */
export function getCardPoint(index) {
  return { x: 150, y: LISTS_LAYOUT.y + (index + 0.75) * ROW_HEIGHT };
}

/** Fires the board's pan gesture from the card at `index` to `endPoint`. */
export async function dragCard(index, endPoint, endState = State.END) {
  fireEvent(await screen.findByTestId('task-lists'), 'layout', { nativeEvent: { layout: LISTS_LAYOUT } });
  await act(async () => {
    fireGestureHandler(getByGestureTestId('task-drag'), [
      { state: State.BEGAN, ...getCardPoint(index) },
      { state: State.ACTIVE, ...getCardPoint(index) },
      { state: State.ACTIVE, ...endPoint },
      { state: endState, ...endPoint },
    ]);
  });
}

function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
export function listCardTitles() {
  return sortByKey(screen.getAllByRole('checkbox'), getListIndex).map(
    ({ props }) => props.accessibilityLabel,
  );
}
