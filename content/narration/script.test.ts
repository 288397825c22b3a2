import { describe, expect, it } from 'vitest';

import { parseScript, transcriptOf } from './script';

const HEADING = 'title: Dusk: a walk\ndescription: Short.\ncategory: Coast\nnarrator: emma\n\n';

describe('a script', () => {
  it('is a heading, paragraphs and pauses', () => {
    expect(parseScript(`${HEADING}Sit down.\n\n[pause 2.5]\n\nRest. [pause 4] Rise.\n`)).toEqual({
      title: 'Dusk: a walk',
      description: 'Short.',
      category: 'Coast',
      narrator: 'emma',
      passages: [
        { text: 'Sit down.' },
        { pause: 2.5 },
        { text: 'Rest.' },
        { pause: 4 },
        { text: 'Rise.' },
      ],
    });
  });

  it('reads the same however an editor saved it', () => {
    const untidy =
      '\uFEFFTitle : Dusk: a walk \r\nDescription: Short.\r\ncategory:Coast\r\nNarrator: emma\r\n \r\nSit\r\ndown.\r\n\r\n\r\n[ Pause  3 ]\r\n';
    expect(parseScript(untidy)).toEqual(parseScript(`${HEADING}Sit down.\n\n[pause 3]`));
  });

  it('gives a transcript with its paragraphs and without its pause marks or respellings', () => {
    const script = parseScript(`${HEADING}Sit down.\n\n[pause 20]\n\n{Close|Cloze} your eyes.`);
    expect(transcriptOf(script)).toBe('Sit down.\n\nClose your eyes.');
  });

  it.each([
    ['a missing heading line', 'title: Dusk\n\nSit down.', 'at description'],
    ['an unknown narrator', `${HEADING.replace('emma', 'emily')}Sit.`, 'at narrator'],
    ['an unclosed respelling', `${HEADING}{Close|Cloze your eyes.`, 'outside a respelling'],
    ['a mistyped pause', `${HEADING}Sit down.\n\n[puase 20]`, '"[puase 20]" is not a pause mark'],
    ['an unclosed pause', `${HEADING}Sit down. [pause 20`, 'is not a pause mark'],
    ['no words', HEADING, 'words must follow the heading'],
    ['a pause before any words', `${HEADING}[pause 5]\n\nSit.`, 'words must follow the heading'],
  ])('is refused for %s', (_, source, reason) => {
    expect(() => parseScript(source)).toThrow(reason);
  });
});
