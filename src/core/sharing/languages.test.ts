import { expect, test, vi } from 'vitest';
import { Messenger } from '../../../tests/support/pasting';

// A language of the test's own, which puts the half of the day first, as Japanese does.
vi.mock('../words/catalogue', async (real) => {
  const catalogue = await real();
  const [en] = catalogue.ALL_WORDS;
  const other = {
    ...en,
    dates: { ...en.dates, today: '本日', tomorrow: 'あした', am: 'あさ', pm: 'ひる' },
    paste: { ...en.paste, doneWord: 'すみ' },
    share: { ...en.share, howToAnswer: 'しるしをつけてね。' },
  };
  return { ...catalogue, ALL_WORDS: [...catalogue.ALL_WORDS, other] };
});

test("a message is read in the words of every catalogue, and not only the phone's", () => {
  const home = new Messenger();
  home.add('Tap');
  const text =
    '家事\n☐ Bins (K) – あした ひる7:00\n☐ Cat – 本日 7:30 あさ\n☐ Tap すみ\n\nしるしをつけてね。';
  expect(home.read(text).proposals.map(({ outcome }) => outcome)).toMatchObject([
    { kind: 'heading' },
    { task: { title: 'Bins', assignee: 'B', dueDate: '2027-01-07', dueTime: '19:00' } },
    { task: { title: 'Cat', dueDate: '2027-01-06', dueTime: '07:30' } },
    { kind: 'tick' },
    { kind: 'howTo' },
  ]);
});
