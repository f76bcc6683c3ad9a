import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps } from 'react-native';
import type { StyleProp, View, ViewStyle } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });

/** Anything that can be tapped: a button unless it says otherwise. It dims under the finger. */
export function Touch({ role = 'button', style, onPress, ...props }: TouchProps): ReactNode {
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
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
