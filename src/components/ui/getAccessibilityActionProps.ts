import type { AccessibilityProps } from 'react-native';
import type { Action } from '../../types/action';
import { omitAbsent, type Optional } from '../../utils/array';

/** Offers `actions` in the screen reader's action list of an element. */
export function getAccessibilityActionProps(
  actions: Optional<Omit<Action, 'icon'>>[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const handlersByName = new Map<string, () => void>();
  for (const [index, { label, onPress }] of omitAbsent(actions).entries()) {
    // iOS identifies an action by its label, so equal labels need a suffix.
    handlersByName.set(handlersByName.has(label) ? `${label} (${index + 1})` : label, onPress);
  }
  return {
    accessibilityActions: [...handlersByName.keys()].map((name) => ({ name, label: name })),
    onAccessibilityAction: ({ nativeEvent }) => handlersByName.get(nativeEvent.actionName)?.(),
  };
}
