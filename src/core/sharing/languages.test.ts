import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Messenger } from '../../../tests/support/pasting';
import { plusDays } from '../calendar';
import { languageOf } from '../words/languages';
import { REPLY_WORDS } from '../words/replies';

const TAGS = ['en-US', 'en-GB', 'de-DE', 'es-ES', 'es-MX', 'fr-FR', 'pt-PT', 'pt-BR', 'ja-JP'];

test('a week sent in one language, and answered in a second, ticks just that in a third', () => {
  const phone = fc.record({ tag: fc.constantFrom(...TAGS), hour24: fc.boolean() });
  const task = fc.record({
    days: fc.option(fc.integer({ min: -20, max: 7 })),
    time: fc.constantFrom(null, '00:05', '12:00', '15:30'),
    /** How the answer marks it as done, if it does. */
    mark: fc.constantFrom(null, 'box', 'tick', 'word'),
    word: fc.nat(),
  });
  const tasks = fc.array(task, { minLength: 1, maxLength: 4 });
  const property = fc.property(phone, phone, phone, tasks, (sender, answerer, reader, given) => {
    const home = new Messenger().in(sender);
    given.forEach(({ days, time }, index) => {
      const dueDate = days === null ? null : plusDays(home.today, days);
      home.add(`Task${index}`, { assignee: 'B', dueDate, dueTime: dueDate && time });
    });
    const { done } = REPLY_WORDS[languageOf(answerer.tag)];
    const answer = home.send('B').replace(/☐ (Task(\d).*)/g, (line, rest, index) => {
      const { mark, word } = given[index];
      const marked = {
        box: `☑ ${rest}`,
        tick: `${line} ✅`,
        word: `${line} ${done[word % done.length]}`,
      };
      return marked[mark] ?? line;
    });

    expect(home.in(reader).kinds(answer).at(-1)).toBe('howTo');
    home.paste(answer);
    expect(home.marked()).toEqual(given.map(({ mark }, index) => `${mark ? '✓' : ''}Task${index}`));
  });
  fc.assert(property, { seed: 16, numRuns: 500 });
});

test.each([
  ['ごみ出し済み', true],
  ['ごみ出し\u3000完了！', true],
  ['完了：ごみ出し', true],
  ['ごみ出し, fait !', true],
  ['Erledigt: ごみ出し', true],
  ['ごみ出し未完了', false],
  ['ごみ出しparfait', false],
])('“%s” ticks its task: %s', (line, isTick) => {
  const home = new Messenger();
  home.add('ごみ出し');
  home.add('ごみ出しpar');
  expect(home.kinds(line)).toEqual([isTick ? 'tick' : 'add']);
});
