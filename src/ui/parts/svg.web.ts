// A browser has its own elements, and need not load the library.
export const Svg = 'svg';
export const Path = 'path';
