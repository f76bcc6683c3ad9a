import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../engine/device';

export const sharing: Sharing = {
  async text(message) {
    await Share.share({ message });
    return 'shared';
  },
  async picture(view) {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // Android gives a file URL and iOS a bare path.
    const url = `file://${path.replace(/^file:\/\//, '')}`;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
    return 'shared';
  },
};
