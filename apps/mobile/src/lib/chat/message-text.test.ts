import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isRightToLeft, splitLinks } from './message-text';
import { describeMessage, itemLink, readSharedItem } from './shared-items';

const linksIn = (body: string) => splitLinks(body).filter(({ url }) => url);

describe('Case: links as people write them', () => {
  it.each([
    ['See https://example.org/a?b=1.', 'https://example.org/a?b=1', 'https://example.org/a?b=1'],
    ['(HTTP://example.org/a_(b)),', 'HTTP://example.org/a_(b)', 'HTTP://example.org/a_(b)'],
    ['Try example.org/help, ok?', 'example.org/help', 'https://example.org/help'],
    ['www.example.co.uk', 'www.example.co.uk', 'https://www.example.co.uk'],
    ['example.org/2025550143', 'example.org/2025550143', 'https://example.org/2025550143'],
    ['Write to help@example.org.', 'help@example.org', 'mailto:help@example.org'],
    ['It’s +1 202 555 0143.', '+1 202 555 0143', 'tel:+12025550143'],
    ['+44 (0)20 7946 0958', '+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(202) 555-0143', '(202) 555-0143', 'tel:2025550143'],
    ['Mine (202-555-0143) is off', '202-555-0143', 'tel:2025550143'],
    ['202.555.0143', '202.555.0143', 'tel:2025550143'],
    ['Office:020 7946 0958', '020 7946 0958', 'tel:02079460958'],
    ['01 99 00 12 34', '01 99 00 12 34', 'tel:0199001234'],
    ['01.99.00.12.34', '01.99.00.12.34', 'tel:0199001234'],
    ['07700900123', '07700900123', 'tel:07700900123'],
    ['Please call 988 now', '988', 'tel:988'],
    ['They’re on 116 123', '116 123', 'tel:116123'],
    ['Text HOME to 741741', '741741', 'sms:741741'],
  ])('%s', (body, text, url) => {
    expect(linksIn(body)).toEqual([{ text, url }]);
  });

  it.each([
    '2030-01-31, 31.01.2030, 1/31/2030, 31 01 2030 or 2030-01-31 14:30',
    '31.01.2030 - 02.02.2030',
    'At 10:30, 9.30-10.30, 09.30 - 10.30 or 0900-1700',
    '$120, £1,200.50, 1.200.000 €, 120 000 000 EUR or ₹123456789',
    'In 2019-2023, or 2019 2020 2021',
    'I scored 3 4 2 5 1 3 4 4 2, breathing 4-7-8 for 10 20 30 40 50 seconds',
    'Call me at 1030 or in 100 days. Pi is 3.14159265358',
    'I was tired.so I slept, e.g. until 9 a.m.',
    'javascript://example.org ftp://example.org //example.org <b>bold</b> https://',
  ])('none in %s', (body) => {
    expect(linksIn(body)).toEqual([]);
  });

  it('links nothing that would read as another address', () => {
    expect(linksIn('\u202ehttps://example.com/gro.elpmaxe')).toEqual([]);
    const urls = linksIn('https://example.org@example.com').map(({ url }) => url);
    expect(urls).not.toContain('https://example.org@example.com');
  });

  it('loses no text', () => {
    const piece = fc.constantFrom(
      'example.org',
      'a@',
      'https://',
      '+1',
      '202',
      '0143',
      ...' .(-)/',
    );
    const body = fc.array(piece, { maxLength: 20 }).map((pieces) => pieces.join(''));
    const rejoined = (text: string) => splitLinks(text).reduce((all, part) => all + part.text, '');
    fc.assert(
      fc.property(body, (text) => rejoined(text) === text),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('a text runs the way of its first letter', () => {
  const texts = ['🙂 1. שלום Sam', 'مرحبا', 'Sam שלום', '123'];
  expect(texts.map(isRightToLeft)).toEqual([true, true, false, false]);
});

it('a shared item is read back from its link, and described in words', () => {
  const itemId = '0b0f6c1e-5d0a-4c57-9f0e-2a4e6d8c1b3a';
  const body = `For tonight\n${itemLink('https://clinic.example', itemId)}`;
  expect(readSharedItem(body)).toEqual({ itemId, note: 'For tonight' });
  expect(describeMessage(body)).toBe('Something to try: For tonight');
  expect(readSharedItem(`${body}/more`).itemId).toBeUndefined();
});
