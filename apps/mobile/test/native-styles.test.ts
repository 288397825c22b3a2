import { expect, test } from 'vitest';

import compileCss from './support/compile-css';

/** The declarations of each class that both platforms use. One name can make several rules. */
function classesOn(platform: string) {
  const classes: Record<string, string> = {};
  const rules = String(compileCss(platform)).matchAll(/^\s*\.(\S+) \{([^}]*)\}/gm);
  for (const [, name, declarations] of rules) {
    if (/^(web|native|ios|android)\\:/.test(name)) continue;
    classes[name] = `${classes[name] ?? ''}${declarations.replace(/\s/g, '')}`;
  }
  return classes;
}

test('every class means the same on a phone as in a browser', { timeout: 120_000 }, () => {
  const native = classesOn('ios');
  expect(native).toHaveProperty('border-divider');
  expect(native).toEqual(classesOn('web'));
});
