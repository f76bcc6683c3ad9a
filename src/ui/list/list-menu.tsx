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

    const tidying: MenuItem[] = [];
    if (rows.some((task) => task.tick && !task.repeat)) {
      const onPress = (): void =>
        act({ type: 'reopen', taskIds: rows.map(({ id }) => id) }, strings.notices.unticked);
      tidying.push({ label: words.untickAll, icon: 'undo', startsGroup: true, onPress });
    }
    if (rows.some((task) => task.tick && !task.repeat)) {
      const onPress = (): void => act({ type: 'clearCompleted', listId }, strings.notices.cleared);
      tidying.push({ label: words.clearCompleted, icon: 'trash', onPress });
    }

    return [
      ...shareItems(),
      ...tidying,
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
