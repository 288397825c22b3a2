import { render, screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/theme';

import { Button } from './Button';
import { ThemeScope } from './ThemeScope';

const button = (scheme) => (
  <ThemeScope scheme={scheme}>
    <Button label="Connect" onPress={() => {}} />
  </ThemeScope>
);

test('classes become native styles, and follow a change of scheme', () => {
  render(button('light'));
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: PALETTES.light.action,
    minHeight: 52,
    borderRadius: 16,
  });
  expect(screen.getByText('Connect')).toHaveStyle({
    color: PALETTES.light['on-action'],
    fontSize: 16,
    lineHeight: 24,
  });

  screen.rerender(button('dark'));
  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: PALETTES.dark.action });
});

test('the app uses no class that a phone cannot draw', () => {
  const { rules } = require('../../../.cache/native-styles.json');
  const unsupported = Object.keys(rules).filter((name) => rules[name].warnings?.length);
  // Tailwind also takes plain words in the source, such as `static` and `filter`, for classes.
  expect(unsupported.filter((name) => name.includes('-'))).toEqual([]);
});
