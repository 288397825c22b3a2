import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ErrorState } from './EmptyState';
import { Notice, RetryNotice } from './Notice';
import { Text } from './Text';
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

test('it hears a failed screen, a status and a changed live text, but only from the screen in front', async () => {
  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  const screens = (count: string) =>
    [true, false].map((inFront) => (
      <NavigationContext key={`${inFront}`} value={{ isFocused: () => inFront }}>
        <ErrorState error={new Error()} onRetry={() => {}} />
        <Notice role="status" text="You’re offline." />
        <Text aria-live="polite">{count}</Text>
      </NavigationContext>
    ));
  render(<>{screens('1 waiting')}</>);
  await act(async () => {});
  screen.rerender(<>{screens('2 waiting')}</>);
  expect(speak.mock.calls.map(([text]) => text)).toEqual([
    expect.stringMatching(/^That didn’t load\. \w/),
    'You’re offline.',
    '2 waiting',
  ]);
});

test('a one-line field has the body size and no line height', async () => {
  render(form());
  await act(async () => {});
  expect(screen.getByLabelText('Email')).toHaveStyle({ fontSize: 16, lineHeight: undefined });
});
