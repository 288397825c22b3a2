import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { THEME_CHOICES } from '@/constants/theme';
import { chooseTheme, useThemeChoice } from '@/stores/theme';

const LABELS = { light: 'Light', dark: 'Dark', system: 'System' };

export function AppearanceSection() {
  const chosen = useThemeChoice();
  return (
    <Section title="Appearance">
      <Card flush className="px-3 py-2">
        <View role="radiogroup" aria-label="Appearance" className="flex-row flex-wrap gap-x-2">
          {THEME_CHOICES.map((theme) => (
            <Chip
              key={theme}
              role="radio"
              label={LABELS[theme]}
              selected={theme === chosen}
              tight
              className="grow"
              onPress={() => chooseTheme(theme)}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
