import { useLinkTo } from '@react-navigation/native';
import { Linking, Platform, type GestureResponderEvent } from 'react-native';

import { Text, type Tone } from '@/components/ui/Text';
import { serverUrl } from '@/lib/api/server-url';
import { isSecondTap } from '@/lib/double-tap';

interface Props {
  text: string;
  url: string;
  tone?: Tone;
  onLongPress?(): void;
}

const IN_BROWSER = Platform.OS === 'web';

/** The path, if `url` is one of this app's own addresses. */
function pathInApp(url: string): string | undefined {
  const isOurs = url.toLowerCase().startsWith(serverUrl.toLowerCase());
  const path = url.slice(serverUrl.length);
  return isOurs && /^(\/app\/|\/?$)/.test(path) ? path : undefined;
}

export function MessageLink({ text, url, tone, onLongPress }: Props) {
  const linkTo = useLinkTo();
  const path = pathInApp(url);

  function follow(event?: GestureResponderEvent) {
    if (isSecondTap(event)) return event?.preventDefault();
    if (path !== undefined) {
      event?.preventDefault();
      openInApp(path);
    } else if (!IN_BROWSER) {
      // With no app for it, as for a phone number on a tablet, it can still be copied.
      Linking.openURL(url).catch(() => onLongPress?.());
    }
  }

  function openInApp(to: string) {
    try {
      linkTo(to);
    } catch {
      // The address names no screen, and the person is in the app already.
    }
  }

  // A browser gets a real link, which works by keyboard and tells the other site nothing.
  const hrefAttrs = {
    target: /^http/i.test(url) ? '_blank' : undefined,
    rel: 'noopener noreferrer',
  };
  return (
    <Text
      role="link"
      tone={tone}
      className="underline"
      onPress={follow}
      {...(IN_BROWSER ? { href: url, hrefAttrs } : { onLongPress })}
    >
      {text}
    </Text>
  );
}
