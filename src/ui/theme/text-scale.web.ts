import type * as Twin from './text-scale';

/** Sizes in pixels ignore the font size that the user chose in the browser, so it is applied here. */
export const ownTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale: typeof Twin.useTextScale = () => ownTextScale;
