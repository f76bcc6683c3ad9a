// React Native for Web prepares each element for every prop that it might be given, which is most
// of what a row costs. These take few props, and go straight to the page. See public/index.html.
import type { ReactNode } from 'react';
import { cssOf } from './css.web';
import type { BoxProps, WordsProps } from './elements';

export function Box({ style, ...props }: BoxProps): ReactNode {
  return <div {...props} {...cssOf('box', style)} />;
}

export function Words(given: WordsProps): ReactNode {
  const { style, numberOfLines, selectable: _all, maxFontSizeMultiplier: _none, ...props } = given;
  const css = numberOfLines
    ? cssOf('words clamped', [style, { WebkitLineClamp: numberOfLines }])
    : cssOf('words', style);
  return <div dir="auto" {...props} {...css} />;
}
