import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

/** The import rules that a source file would break if it imported `specifier`. */
async function brokenRules(filePath: string, specifier: string) {
  const code = `import * as other from '${specifier}';\n\nexport default other;\n`;
  const [result] = await eslint.lintText(code, { filePath });
  return result!.messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['apps/server/src/platform/log.ts', '../areas/auth/schema'],
  ['apps/server/src/platform/log.ts', '../areas'],
  ['apps/server/src/areas/auth/schema.ts', '../../operator/commands'],
  ['apps/mobile/src/lib/backend.ts', '@/stores/account-services'],
])('the linter refuses an upward import from %s of %s', async (file, specifier) => {
  expect(await brokenRules(file, specifier)).toContain('import/no-restricted-paths');
});

test.each([
  ['apps/server/src/areas/profiles/schema.ts', '../auth/sessions'],
  ['apps/mobile/src/lib/chat/tables.ts', '../database/tables'],
])('the linter refuses a cycle from %s through %s', async (file, specifier) => {
  expect(await brokenRules(file, specifier)).toEqual(['import/no-cycle']);
});

test('the linter allows a downward import', async () => {
  expect(await brokenRules('apps/server/src/areas/auth/schema.ts', '../../platform/log')).toEqual(
    [],
  );
});
