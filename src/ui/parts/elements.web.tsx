// React Native for Web prepares each element for every prop that it might be given, and a row
// has a dozen. These take few props, and go straight to the page. See public/index.html.
import type { ReactNode } from 'react';
import { cssOf } from './css.web';
import type { BoxProps, WordsProps } from './elements';

export function Box({ style, ...props }: BoxProps): ReactNode {
  return <div {...props} {...cssOf('box', style)} />;
}

export function Words(given: WordsProps): ReactNode {
  const { style, numberOfLines, ...rest } = given;
  const { selectable: _s, allowFontScaling: _a, maxFontSizeMultiplier: _m, ...props } = rest;
  const css = numberOfLines
    ? cssOf('words clamped', [style, { WebkitLineClamp: numberOfLines }])
    : cssOf('words', style);
  return <div dir="auto" {...props} {...css} />;
}
