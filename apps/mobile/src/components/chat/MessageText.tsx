import { Linking, Platform } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';
import { isRightToLeft, splitLinks } from '@/lib/chat/message-text';

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;

// A browser gets a real link, which works by keyboard and tells the other site nothing.
const opening = (url: string) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void Linking.openURL(url).catch(() => undefined) };

interface Props {
  body: string;
  tone?: Tone;
  /** VoiceOver skips the label of the view around the text, so there the text says who wrote it. */
  author?: string;
  /** Inside something that is tapped as a whole, text is neither selected nor followed. */
  inert?: boolean;
}

/** A person's own words, in their own direction. */
export function MessageText({ body, tone, author, inert }: Props) {
  return (
    <Text
      aria-label={author && Platform.OS === 'ios' ? `${author}: ${body}` : undefined}
      selectable={!inert}
      tone={tone}
      style={isRightToLeft(body) ? RIGHT_TO_LEFT : undefined}
    >
      {inert
        ? body
        : splitLinks(body).map(({ text, isLink }, index) =>
            isLink ? (
              <Text key={index} role="link" tone={tone} className="underline" {...opening(text)}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
    </Text>
  );
}
