import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { advanceTime, emitEvent } from './renderApp';

type Name = string | RegExp;

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
/** The height that FlashList's Jest set-up gives to each row. */
const ROW_HEIGHT = 100;

export async function pressElement(element: ReactTestInstance) {
  await user.press(element);
  await advanceTime();
}

export const pressControl = (role: string, name: Name) =>
  pressElement(screen.getByRole(role, { name }));
export const pressButton = (name: Name) => pressControl('button', name);
export const pressLabel = (label: Name) => pressElement(screen.getByLabelText(label));
export const pressText = (text: Name) => pressElement(screen.getByText(text));

/** The tab bar is the last element on the screen. */
export const openTab = (name: string) => pressElement(screen.getAllByLabelText(name).at(-1));

export async function longPressText(text: Name) {
  await user.longPress(screen.getByText(text));
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  const field = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  fireEvent.changeText(field, text);
  await advanceTime();
  await advanceTime();
}

export async function runAccessibilityAction(element: ReactTestInstance, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function scrollToRow(rowIndex: number, listId = 'post-list') {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    contentSize: { width: 400, height: Number.MAX_SAFE_INTEGER },
    layoutMeasurement: { width: 400, height: 900 },
  };
  fireEvent.scroll(screen.getByTestId(listId), { nativeEvent });
  await advanceTime();
}

export function pullToRefresh(listId = 'post-list') {
  return emitEvent(screen.getByTestId(listId).props.refreshControl.props.onRefresh);
}
