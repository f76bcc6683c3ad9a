import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Instant } from '../../core/model';
import type { Snapshot } from '../../core/widget/snapshot';
import type { Tap } from '../../core/widget/taps';
import { widgetView } from '../../core/widget/view';
import { readLocale } from '../../platform/locale';
import { WidgetPreview } from './widget-preview';
import { useTextScale } from '../theme/text-scale';
import { themed, useScheme } from '../theme/theme';

const MARGIN = 16;
const LARGEST = { width: 364, height: 382 };

const useStyles = themed((palette) => ({
  wallpaper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.wallpaper,
  },
  hill: {
    position: 'absolute',
    top: '55%',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: 2000,
    backgroundColor: palette.wallpaperHill,
  },
}));

interface WallpaperProps {
  snapshot: Snapshot | null;
  taps?: readonly Tap[];
  now: Instant;
  onSetDone(taskId: string, done: boolean): void;
  onOpen(path: string): void;
  style: StyleProp<ViewStyle>;
}

/** A piece of home screen with the widget on it, as large as there is room for. */
export function Wallpaper({
  snapshot,
  taps = [],
  now,
  onSetDone,
  onOpen,
  style,
}: WallpaperProps): ReactNode {
  const styles = useStyles();
  const scheme = useScheme();
  const fontScale = useTextScale();
  const [room, setRoom] = useState<{ width: number; height: number } | null>(null);
  const size = room && {
    width: Math.min(LARGEST.width, room.width - 2 * MARGIN),
    height: Math.min(LARGEST.height, room.height - 2 * MARGIN),
    fontScale,
  };
  return (
    <View
      style={[styles.wallpaper, style]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={styles.hill} />
      {size && (
        <WidgetPreview
          view={widgetView(snapshot, taps, now, size, readLocale())}
          size={size}
          scheme={scheme}
          onAction={(action) =>
            'path' in action
              ? onOpen(action.path)
              : onSetDone(action.target.taskId, action.target.done)
          }
        />
      )}
    </View>
  );
}
