import { PRIVACY_SECTIONS, PRIVACY_TITLE } from '@therapist-finder/contract';

import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';

export function PrivacyScreen() {
  return (
    <StackScreen title={PRIVACY_TITLE}>
      {PRIVACY_SECTIONS.map(({ heading, paragraphs }) => (
        // Focusable, so that a keyboard can scroll a page that has no controls.
        <Card key={heading} tabIndex={0} className="gap-2">
          <Text role="heading" aria-level={2} variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="second">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}
