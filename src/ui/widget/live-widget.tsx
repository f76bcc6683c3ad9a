import { useCallback, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { parseSnapshot } from '../../core/widget/snapshot';
import { parseQueue } from '../../core/widget/taps';
import type { WidgetPage } from '../../engine/device';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { useEachMinute } from '../shell/use-each-minute';
import { strings } from '../strings';
import { Wallpaper } from './wallpaper';

interface LiveWidgetProps {
  page: WidgetPage;
  onOpen(path: string): void;
  style: StyleProp<ViewStyle>;
}

/** The browser's widget. Like the one on iOS, it knows only the snapshot and its own queue. */
export function LiveWidget({ page, ...props }: LiveWidgetProps): ReactNode {
  const [minute, setMinute] = useState(Date.now);
  useEachMinute(useCallback(() => setMinute(Date.now()), []));
  const snapshotJson = useSyncExternalStore(page.subscribe, page.readSnapshot);
  const queueJson = useSyncExternalStore(page.subscribe, page.readQueue);
  const snapshot = useMemo(() => parseSnapshot(snapshotJson), [snapshotJson]);
  const taps = useMemo(() => parseQueue(queueJson), [queueJson]);
  if (page.isFull()) {
    return (
      <View style={props.style}>
        <Message icon="alert" text={strings.storage.widgetFull}>
          <Button
            kind="primary"
            label={strings.storage.openApp}
            onPress={() => props.onOpen('/')}
          />
        </Message>
      </View>
    );
  }
  return (
    <Wallpaper
      snapshot={snapshot}
      taps={taps}
      now={minute}
      onSetDone={(taskId, done) => page.queueTap({ taskId, done })}
      {...props}
    />
  );
}
