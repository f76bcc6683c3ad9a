import type { Chore, Person } from '../../core/model';
import { shownRows } from '../../core/order';
import { nameOf } from '../../core/people';
import { listText, openChoresFor, personHeading } from '../../core/sharing/share-text';
import type { MenuItem } from '../parts/popup-menu';
import { useEngine } from '../shell/context';
import { useNotify } from '../shell/notices';
import { useShare } from '../shell/use-share';
import { strings } from '../strings';

/** Gives the menu's items that send the list, or one person's part of it, as a message. */
export function useShareItems(): () => MenuItem[] {
  const engine = useEngine();
  const notify = useNotify();
  const share = useShare();

  return () => {
    const { settings, lists, now, locale } = engine.state;
    const title = lists.find(({ id }) => id === settings.activeListId)?.title ?? '';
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
    const onPress = (): void => send(title, shownRows(engine.state.rows, settings.hideCompleted));
    return [{ label: strings.share.list, icon: 'share', onPress }, sendTo('B'), sendTo('A')];
  };
}
