import { codeLifetimeMs, SIGN_IN_LIMITS } from '@therapist-finder/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isUsable, planNextCode, type MailedCode } from './code-rules';

const { unusedCodes, wrongGuesses } = SIGN_IN_LIMITS;
const MINUTE_MS = 60_000;

const steps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.constant('ask') },
    { weight: 6, arbitrary: fc.constant('guess') },
    { weight: 1, arbitrary: fc.constant('sign in') },
    { weight: 3, arbitrary: fc.constantFrom(1, 4, 11, 29, 59, 61, 700, 1380) },
  ),
  { minLength: 100, maxLength: 300 },
);

test('whatever a stranger does, the owner can sign in, and guesses and emails stay limited', () => {
  fc.assert(
    fc.property(steps, (script) => {
      const codes: MailedCode[] = [];
      const guessedAt: number[] = [];
      let now = 0;

      for (const step of script) {
        const usable = codes.filter((code) => isUsable(code, now));
        const { kind } = planNextCode(codes, unusedCodes, now);
        if (!kind) expect(usable.map((code) => code.kind)).toContain('long');

        if (typeof step === 'number') now += step * MINUTE_MS;
        if (step === 'ask' && kind) {
          const expiresAt = now + codeLifetimeMs(kind === 'long');
          codes.push({ kind, wrongGuesses: 0, used: false, sentAt: now, expiresAt });
        }
        if (step === 'sign in' && usable.length > 0) usable.at(-1).used = true;
        // One guess is a try at each short code that works.
        for (const code of step === 'guess' ? usable : []) {
          if (code.kind !== 'short') continue;
          code.wrongGuesses++;
          guessedAt.push(now);
        }

        const tries = guessedAt.filter((at) => at > now - wrongGuesses.windowMs);
        const emails = codes.filter(
          (code) => !code.used && code.sentAt > now - unusedCodes.windowMs,
        );
        expect(tries.length <= wrongGuesses.max && emails.length <= unusedCodes.max).toBe(true);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
