import { spawnSync } from 'node:child_process';
import * as v from 'valibot';

const BANNED_EXPRESSIONS = [
  ["fetch('/photos')", 'no network request'],
  ['new XMLHttpRequest()', 'no network request'],
  ["new WebSocket('/photos')", 'no network request'],
  ["globalThis.fetch('/photos')", 'Name the global directly'],
  ['document.title', 'no code for a browser'],
  ["Platform.OS === 'web'", 'no code for a browser'],
  ['[2, 1].toSorted()', 'Hermes lacks'],
  ['new Intl.PluralRules()', 'Hermes lacks'],
  ['Promise.withResolvers()', 'Node 20 lacks'],
  ['new Map().values().map(String)', 'Node 20 lacks'],
] as const;

const LintResultsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.tuple([v.object({ messages: v.array(v.object({ line: v.number(), message: v.string() })) })]),
);

let lintMessages: { line: number; message: string }[];

// ESLint takes seconds to load the project, so it checks all expressions at once, one on each line.
beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', '--stdin-filename=src/ports/errors.ts'],
    { input: BANNED_EXPRESSIONS.map(([expression]) => `${expression};`).join('\n'), encoding: 'utf8' },
  );
  lintMessages = v.parse(LintResultsSchema, stdout)[0].messages;
});

test.each(BANNED_EXPRESSIONS)('ESLint rejects %s in src/', (expression, expectedMessage) => {
  const line = BANNED_EXPRESSIONS.findIndex(([candidate]) => candidate === expression) + 1;

  const messages = lintMessages.filter((entry) => entry.line === line).map(({ message }) => message);

  expect(messages.join('\n')).toContain(expectedMessage);
});
