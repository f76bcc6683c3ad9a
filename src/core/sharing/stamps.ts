import type { Names } from '../model';
import { fold, plainDigits } from '../text';

/** What messengers put before a copied message. Each captures the time and the sender. */
const BEFORE_TEXT = [
  // WhatsApp and Telegram: "[06/01 à 10:15] Kai: "
  /^\[([^\]]{4,40})\] ?([^:：]{1,40})[:：](?:\s+|$)/,
  // An exported chat: "06/01/27, 10:17 - Kai: "
  /^(\p{Nd}{1,4}[./-].{6,30}?) [-–] ([^:：]{1,40})[:：](?:\s+|$)/u,
];
/** Telegram, above the message: "Kai, [06.01.2027 10:15]" */
const ON_ITS_OWN = /^(\p{L}[^[]{0,40}), \[([^\]]{4,40})\]:?\s*$/u;
const CLOCK = /\d[:.h]\d\d/;

export interface Stamp {
  /** What has the shape of a stamp, but could be an appointment. Empty where there is no doubt. */
  doubtful: string;
  rest: string;
}

interface Found {
  stamp: string;
  sender: string;
  hasDate: boolean;
}

function find(line: string): Found | null {
  const above = ON_ITS_OWN.exec(line);
  const [stamp, when, sender] = above
    ? [above[0], above[2], above[1]]
    : (BEFORE_TEXT.map((shape) => shape.exec(line)).find(Boolean) ?? []);
  const time = plainDigits(when ?? '');
  if (!stamp || !sender || !CLOCK.test(time)) return null;
  return { stamp, sender: fold(sender), hasDate: /\d/.test(time.replace(/\d+(:\d\d)+/g, '')) };
}

/** Parts each line from its chat stamp. One is certain if its sender lives here or writes twice. */
export function stampsOf(lines: readonly string[], { nameA, nameB }: Names): Stamp[] {
  const found = lines.map(find);
  const messages = new Map<string | undefined, number>();
  for (const one of found) messages.set(one?.sender, (messages.get(one?.sender) ?? 0) + 1);
  const household = [nameA, nameB].map((name) => `${fold(name)} `);

  return lines.map((line, index) => {
    const one = found[index];
    const livesHere = household.some((name) => `${one?.sender} `.startsWith(name));
    if (!one || !(one.hasDate || livesHere)) return { doubtful: '', rest: line };
    const isCertain = livesHere || Number(messages.get(one.sender)) > 1;
    return { doubtful: isCertain ? '' : one.stamp, rest: line.slice(one.stamp.length) };
  });
}
