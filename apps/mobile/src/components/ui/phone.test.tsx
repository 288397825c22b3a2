import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice, RetryNotice } from './Notice';
import { TextField } from './TextField';

const form = (error?: string) => (
  <>
    <TextField label="Email" value="" hint="We send a code." error={error} />
    <Notice text="Always free." />
    {error && <RetryNotice text="That failed." />}
  </>
);

test('a screen reader is told of each error once, and of nothing else', async () => {
  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  render(form());
  await act(async () => {});
  screen.rerender(form('Enter an address.'));
  screen.rerender(form('Enter an address.'));
  expect(speak.mock.calls.map(([text]) => text)).toEqual(['Enter an address.', 'That failed.']);
});

test('a one-line field has the body size and no line height', async () => {
  render(form());
  await act(async () => {});
  expect(screen.getByLabelText('Email')).toHaveStyle({ fontSize: 16, lineHeight: undefined });
});
