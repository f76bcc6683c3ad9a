import { router } from 'expo-router';
import { memo, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { Chore, Person } from '../../core/model';
import { shownRows } from '../../core/order';
import { nameOf } from '../../core/people';
import { listText, openChoresFor, personHeading } from '../../core/sharing/share-text';
import { IconButton } from '../parts/button';
import { usePopupMenu, type MenuItem } from '../parts/popup-menu';
import { useEngine } from '../shell/context';
import { useAct, useNotify } from '../shell/notices';
import { useShare } from '../shell/use-share';
import { strings } from '../strings';

const words = strings.list;

function useMenuItems(): () => MenuItem[] {
  const engine = useEngine();
  const act = useAct();
  const notify = useNotify();
  const share = useShare();

  return () => {
    const { settings, rows, now, locale } = engine.state;
    const listId = settings.activeListId;
    const title = engine.household.lists.get(listId)?.title ?? '';
    const send = (heading: string, chores: readonly Chore[]): void => {
      const text = listText(heading, chores, { names: settings, today: now.day, locale });
      void share((sharing) => sharing.text(text));
    };
    const sendTo = (person: Person): MenuItem => {
      const name = nameOf(person, settings);
      const onPress = (): void => {
        const chores = openChoresFor(person, engine.state.rows);
        if (chores.length > 0) send(personHeading(title, name), chores);
        else notify(strings.share.nothingFor(name));
      };
      return { label: strings.share.sendTasks(name), icon: 'send', onPress };
    };

    const tidying: MenuItem[] = [];
    if (rows.some((task) => task.tick)) {
      const onPress = (): void => act({ type: 'untickAll', listId }, strings.notices.unticked);
      tidying.push({ label: words.untickAll, icon: 'undo', startsGroup: true, onPress });
    }
    if (rows.some((task) => task.tick && !task.repeat)) {
      const onPress = (): void => act({ type: 'clearCompleted', listId }, strings.notices.cleared);
      tidying.push({ label: words.clearCompleted, icon: 'trash', onPress });
    }

    return [
      {
        label: strings.share.list,
        icon: 'share',
        onPress: () => send(title, shownRows(engine.state.rows, settings.hideCompleted)),
      },
      sendTo('B'),
      sendTo('A'),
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
