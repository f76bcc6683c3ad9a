import type { ComponentType, ReactNode } from 'react';
import { Text, View, type StyleProp, type TextProps, type ViewStyle } from 'react-native';

export interface BoxProps {
  style?: StyleProp<ViewStyle>;
  'aria-hidden'?: boolean;
  children?: ReactNode;
}

export interface WordsProps extends Pick<
  TextProps,
  | 'style'
  | 'children'
  | 'role'
  | 'aria-hidden'
  | 'aria-live'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
> {
  'aria-level'?: number;
}

/** A View that only arranges its children. */
export const Box: ComponentType<BoxProps> = View;

/** A Text that is only read. */
export const Words: ComponentType<WordsProps> = Text;
