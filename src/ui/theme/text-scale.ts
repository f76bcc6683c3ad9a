import { useWindowDimensions } from 'react-native';

/** What the app must multiply its font sizes by. A phone scales text by itself. */
export const ownTextScale = 1;

/** How much larger than designed the user's text is. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
