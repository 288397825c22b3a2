import { Platform } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';
import { isRightToLeft, splitLinks } from '@/lib/chat/message-text';

import { MessageLink } from './MessageLink';

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;
const COPY_ACTION = [{ name: 'copy', label: 'Copy' }];

interface Props {
  body: string;
  tone?: Tone;
  className?: string;
  /** VoiceOver skips the label of the view around the text, so there the text says who wrote it. */
  author?: string;
  /** Inside something that is tapped as a whole, text is neither selected nor followed. */
  inert?: boolean;
  /** On a phone, this takes the place of the system's text selection. */
  onCopy?(): void;
}

/** A person's own words, in their own direction. */
export function MessageText({ body, tone, className, author, inert, onCopy }: Props) {
  const copies = onCopy && Platform.OS !== 'web';
  return (
    <Text
      aria-label={author && Platform.OS === 'ios' ? `${author}: ${body}` : undefined}
      selectable={!inert && !copies}
      tone={tone}
      className={className}
      style={isRightToLeft(body) ? RIGHT_TO_LEFT : undefined}
      {...(copies && { accessibilityActions: COPY_ACTION, onAccessibilityAction: onCopy })}
    >
      {inert
        ? body
        : splitLinks(body).map(({ text, url }, index) =>
            url ? <MessageLink key={index} {...{ text, url, tone }} onLongPress={onCopy} /> : text,
          )}
    </Text>
  );
}
