import { useId, type KeyboardEvent, type ReactNode, type Ref } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps } from 'react-native';
import type { GestureResponderEvent, StyleProp, View, ViewStyle } from 'react-native';
import { DOUBLE_TAP_MS } from '../../core/widget/taps';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** Takes a double tap as one. Without it, a control such as a stepper counts both. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });

const FINGER = 24;
let last = { control: '', at: -Infinity, x: 0, y: 0 };

/**
 * The second half of a double tap, on a control that acts once, or that the first half brought
 * under the finger.
 */
function isStray(control: string, once: boolean, event: GestureResponderEvent): boolean {
  // A key press in a browser comes as the bare event.
  const nativeEvent = event.nativeEvent ?? event;
  const { timestamp: at, pageX: x, pageY: y } = nativeEvent;
  // A browser counts the clicks of a double click itself.
  const isSecond =
    Platform.OS === 'web'
      ? (nativeEvent as unknown as UIEvent).detail === 2
      : at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < FINGER;
  if (isSecond && (once || control !== last.control)) return true;
  last = { control, at, x, y };
  return false;
}

/** Anything that can be tapped: a button unless it says otherwise. It dims under the finger. */
export function Touch({
  role = 'button',
  once = false,
  style,
  onPress,
  ...props
}: TouchProps): ReactNode {
  const id = useId();
  // In a browser the space bar presses only buttons, though checkboxes and radios need it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      onPress={(event) => isStray(id, once, event) || onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
