import { describe, expect, test } from 'vitest';
import { at, DAILY, Home } from '../../../tests/support/home';
import { PALETTES } from '../palette';
import { widgetColors } from './colors';
import { redrawMinutes } from './redraws';
import { parseSnapshot } from './snapshot';
import { appendTap, newTap, parseQueue } from './taps';

test('the queue drops what is acknowledged, and survives a bad entry', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => newTap(id, 'task', true, at('2027-01-06 09:00')));
  expect(parseQueue(appendTap([a, b], 'a', c))).toEqual([b, c]);
  expect(
    parseQueue(JSON.stringify({ version: 1, taps: [a, null, { ...b, day: 'soon' }, c] })),
  ).toEqual([a, c]);
});

test.each(['', '{', 'null', '[]', '{"version":2,"taps":[],"items":[]}'])(
  'reads %j as nothing',
  (json) => {
    expect([parseSnapshot(json), parseQueue(json)]).toEqual([null, []]);
  },
);

test('asks to be redrawn at midnight and as a task falls due', () => {
  const home = new Home();
  home.add('Dishes', { repeat: DAILY, dueTime: '18:00' });
  expect(redrawMinutes(home.snapshot())).toEqual([0, 18 * 60 + 1]);
});

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  const over = (below, hex) => {
    const [red, green, blue, alpha] = channels(hex);
    return [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha));
  };
  const luminance = (rgb) =>
    rgb.reduce(
      (sum, value, index) =>
        sum + [0.2126, 0.7152, 0.0722][index] * ((value + 0.055) / 1.055) ** 2.4,
      0.05,
    );
  const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

  test('text keeps a contrast of 4.5 at every opacity, on black and on white', () => {
    for (let opacity = 0; opacity <= 100; opacity += 10) {
      const { background, plate } = widgetColors(scheme, opacity);
      for (const wallpaper of [
        [0, 0, 0],
        [1, 1, 1],
      ]) {
        const behind = over(over(wallpaper, background), plate);
        for (const tone of ['ink', 'muted', 'accent', 'overdue']) {
          expect(contrast(channels(PALETTES[scheme][tone]), behind)).toBeGreaterThan(4.5);
        }
      }
    }
  });
});
