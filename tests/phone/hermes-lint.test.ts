import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const LACKING = [
  '[1].toSorted()',
  'Object.groupBy([1], String)',
  'Map.groupBy([1], String)',
  'new Set([1]).values().map(String)',
  'new Map([[1, 1]]).keys().toArray()',
  '"a".matchAll(/a/g).some(Boolean)',
  'Iterator.from([1])',
  'Temporal.Now',
  '/a/v',
  'new RegExp("a", "gv")',
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
    (name) => `new Intl.${name}("en")`,
  ),
];
const PRESENT = ['[...new Set([1]).values()].map(String)', 'new Set([1]).values().next()'];

test.each(['src/core/text.ts', 'src/boot/device.ts'])(
  'in %s, ESLint refuses what Hermes lacks and nothing else',
  async (filePath) => {
    const lines = [...LACKING, ...PRESENT];
    const source = `export const tried = [${lines.join(',\n')}];`;
    const [{ messages }] = await new ESLint().lintText(source, { filePath });
    expect(messages.map(({ line }) => lines[line - 1])).toEqual(LACKING);
  },
);
