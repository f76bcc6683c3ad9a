import { describe, expect, test } from 'vitest';
import { badgeLook, PALETTES } from './palette';

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  test.each([
    ['ink', 'control'],
    ['muted', 'control'],
    ['accent', 'control'],
    ['accent', 'accentSoft'],
    ['onHero', 'hero'],
  ])('%s can be read on %s', (ink, fill) => {
    expect(contrast(palette[ink], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['A', 'B'])('badge %s can be read, and stands out less when quiet', (person) => {
    const [loud, quiet] = [false, true].map((isQuiet) => badgeLook(person, 24, palette, isQuiet));
    for (const { ink, fill } of [loud, quiet]) {
      expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(quiet.fill, palette.raised)).toBeLessThan(1.5);
  });
});

test('in the dark, an option stands above its group, and the recap’s header does not glare', () => {
  const { control, raised, hero } = PALETTES.dark;
  expect(luminance(control)).toBeGreaterThan(luminance(raised));
  expect(contrast(hero, raised)).toBeLessThan(1.5);
});
