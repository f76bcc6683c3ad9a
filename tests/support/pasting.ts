import { shownAs } from '../../src/core/sections';
import { commandOf } from '../../src/core/sharing/accept';
import { isCertain, readPaste } from '../../src/core/sharing/paste';
import { listText, weekText } from '../../src/core/sharing/share-text';
import { Home, US } from './home';

/** A household that sends and pastes messages, on a phone of some region. */
export class Messenger extends Home {
  locale = US;

  in(locale) {
    this.locale = { ...US, ...locale };
    return this;
  }

  get context() {
    const { settings: names, lists } = this.household;
    const { today, locale, listId } = this;
    return { names, today, locale, listId, rows: this.rows(), lists: [...lists.values()] };
  }

  share = (title = 'Chores') => listText(title, this.rows(), this.context);
  send = (person) => weekText(person, 'Chores', this.rows(), this.context);
  read = (text, typed) => readPaste(text, this.context, typed);
  kinds = (text) => this.read(text).proposals.map(({ outcome }) => outcome.kind);
  goesStraightIn = (text) => this.read(text).proposals.every(isCertain);
  /** Pastes, and confirms the review as it stands. */
  paste = (text, typed) => this.do(commandOf(this.read(text, typed).proposals, this.listId));

  /** The titles in the order added, with ✓ before those that are ticked. */
  marked = () =>
    [...this.household.tasks.values()].map(({ title, tick }) => (tick ? '✓' : '') + title);

  facts = () =>
    this.rows().map((row) => {
      const { assignee, dueDate } = shownAs(row, this.today);
      return { title: row.title, assignee, dueDate, dueTime: row.dueTime, done: !!row.tick };
    });

  credits = () => this.events().map(({ title, assignee }) => `${title} ${assignee}`);
}
