import { router } from 'expo-router';
import { memo, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { IconButton } from '../parts/button';
import { usePopupMenu, type MenuItem } from '../parts/popup-menu';
import { useEngine } from '../shell/context';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { useShareItems } from './use-share-items';

const words = strings.list;

function useMenuItems(): () => MenuItem[] {
  const engine = useEngine();
  const act = useAct();
  const shareItems = useShareItems();

  return () => {
    const { settings, rows } = engine.state;
    const listId = settings.activeListId;

    const extras: MenuItem[] = [];
    const taskIds = rows.filter(({ tick, repeat }) => tick && !repeat).map(({ id }) => id);
    if (taskIds.length > 0) {
      const untick = (): void => void act({ type: 'reopen', taskIds }, strings.notices.unticked);
      const clear = (): void =>
        void act({ type: 'clearCompleted', listId }, strings.notices.cleared);
      extras.push(
        { label: words.untickAll, icon: 'undo', onPress: untick },
        { label: words.clearCompleted, icon: 'trash', onPress: clear },
      );
    }
    if (engine.read.overview(engine.state).repeats > 0) {
      const onPress = (): void => router.navigate('/away');
      extras.push({ label: strings.away.menu, icon: 'suitcase', onPress });
    }

    return [
      ...shareItems(),
      ...extras.map((item, index) => ({ ...item, startsGroup: index === 0 })),
      {
        label: strings.recap.heading,
        icon: 'chart',
        startsGroup: true,
        onPress: () => router.navigate('/recap'),
      },
      {
        label: strings.settings.heading,
        icon: 'settings',
        onPress: () => router.navigate('/settings'),
      },
    ];
  };
}

export const ListMenu = memo(function ListMenu(): ReactNode {
  const [menu, showMenu] = usePopupMenu();
  const items = useMenuItems();
  const button = useRef<View>(null);
  const onPress = (): void => showMenu(button.current, words.menu, items());
  return (
    <>
      <IconButton ref={button} icon="more" label={words.menu} onPress={onPress} />
      {menu}
    </>
  );
});
