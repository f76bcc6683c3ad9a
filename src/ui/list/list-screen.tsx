import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../parts/page';
import { AdSlot, useFingerWatch } from './ad-slot';
import { EntryBar } from './entry-bar';
import { ListBody } from './list-body';
import { ListChips } from './list-chips';
import { ListMenu } from './list-menu';
import { PermissionBanner } from './permission-banner';
import { SortBar } from './sort-bar';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, paddingTop: 8 },
});

export function ListScreen(): ReactNode {
  const [fingers, touchHandlers] = useFingerWatch();
  // A new object each time, so that the list can tell one addition from the next.
  const [added, setAdded] = useState<{ id: string } | null>(null);
  const onAdded = useCallback(([id = '']: readonly string[]) => setAdded({ id }), []);
  return (
    <Screen>
      <View style={styles.fill} {...touchHandlers}>
        <View style={styles.top}>
          <ListChips />
          <ListMenu />
        </View>
        <SortBar />
        <ListBody added={added} />
        <PermissionBanner />
        <AdSlot fingers={fingers} />
        <EntryBar onAdded={onAdded} />
      </View>
    </Screen>
  );
}
