import type { Person } from '../../core/model';
import { shownRows } from '../../core/order';
import { nameOf } from '../../core/people';
import { listText, weekText } from '../../core/sharing/share-text';
import type { MenuItem } from '../parts/popup-menu';
import { pasteContext } from '../paste/context';
import { useEngine } from '../shell/context';
import { useNotify } from '../shell/notices';
import { useShare } from '../shell/use-share';
import { strings } from '../strings';

const words = strings.share;

/** Gives the menu's items that send the list, or one person's part of it, as a message. */
export function useShareItems(): () => MenuItem[] {
  const engine = useEngine();
  const notify = useNotify();
  const share = useShare();

  const send = (text: string | null, otherwise: string): void =>
    text === null ? notify(otherwise) : void share((sharing) => sharing.text(text));
  const title = (): string => {
    const { lists, settings } = engine.state;
    return lists.find(({ id }) => id === settings.activeListId)?.title ?? '';
  };

  const sendList = (): void => {
    const rows = shownRows(engine.state.rows, engine.state.settings.hideCompleted);
    send(listText(title(), rows, pasteContext(engine.state)), words.nothingToShare);
  };
  const sendTo = (person: Person): MenuItem => {
    const name = nameOf(person, engine.state.settings);
    const onPress = (): void => {
      const text = weekText(person, title(), engine.state.rows, pasteContext(engine.state));
      send(text, words.nothingFor(name));
    };
    return { label: words.sendTasks(name), icon: 'send', onPress };
  };
  return () => [{ label: words.list, icon: 'share', onPress: sendList }, sendTo('B'), sendTo('A')];
}
