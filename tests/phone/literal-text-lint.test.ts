import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const REFUSED = [
  '<Type>Hello</Type>',
  '<>こんにちは</>',
  '<Type>{a ? "Yes" : b}</Type>',
  '<Type>{`${a} left`}</Type>',
  '<Type>{a + " left"}</Type>',
  '<Button label="Save" />',
  '<Button name="Save it" />',
  '<Touch aria-label={a || "Close"} />',
  '<Field placeholder={`Add`} />',
  '{ label: "Delete" }',
  'notify("Saved")',
];
const ALLOWED = [
  '<Type tone="muted">{strings.list.add}</Type>',
  '<Type>{`${a} · ${b}`}</Type>',
  '<Type>{a === "done" && b}</Type>',
  '<Icon name="chevron-down" testID="row" />',
  '{ type: "comeBack" }',
];

test('in a screen, ESLint refuses literal text and nothing else', async () => {
  const lines = [...REFUSED, ...ALLOWED];
  const source = `export const tried = [${lines.join(',\n')}];`;
  const [{ messages }] = await new ESLint().lintText(source, { filePath: 'src/ui/parts/chip.tsx' });
  expect(messages.map(({ line }) => lines[line - 1])).toEqual(REFUSED);
});
