import { useId, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, StyleProp, View, ViewProps, ViewStyle } from 'react-native';
import { DOUBLE_TAP_MS } from '../../core/widget/taps';
import { isStray } from './stray-tap';

type Spoken = 'role' | `aria-${'label' | 'checked' | 'expanded' | 'busy'}`;
type SpokenOnPhones = 'accessibilityState' | 'accessibilityActions' | 'onAccessibilityAction';

export interface TouchProps extends Pick<ViewProps, Spoken | SpokenOnPhones | 'tabIndex'> {
  onPress(): void;
  onLongPress?(): void;
  /** Takes a double tap as one. Without it, a control such as a stepper counts both. */
  once?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });

const FINGER = 24;
let last = { at: -Infinity, x: 0, y: 0 };

/** Anything that can be tapped: a button unless it says otherwise. It dims under the finger. */
export function Touch({
  role = 'button',
  once = false,
  style,
  onPress,
  ...props
}: TouchProps): ReactNode {
  const id = useId();
  const press = ({ nativeEvent }: GestureResponderEvent): void => {
    const { timestamp: at, pageX: x, pageY: y } = nativeEvent;
    const isSecond = at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < FINGER;
    if (isStray(id, once, isSecond)) return;
    last = { at, x, y };
    onPress();
  };
  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
