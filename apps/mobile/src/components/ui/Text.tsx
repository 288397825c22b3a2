import { clsx } from 'clsx';
import { Platform, Text as NativeText, type TextProps } from 'react-native';

import { isSpokenRole, Spoken } from './Spoken';

const VARIANTS = {
  display: 'text-display font-bold web:text-[length:min(2rem,40px)] web:leading-tight',
  title: 'text-title font-semibold web:text-[length:min(1.5rem,36px)] web:leading-tight',
  heading: 'text-heading font-semibold',
  body: 'text-body',
  strong: 'text-body font-semibold',
  caption: 'text-caption',
  captionStrong: 'text-caption font-semibold',
  small: 'text-small',
  smallStrong: 'text-small font-semibold',
  label: 'text-small font-semibold uppercase tracking-wide',
};

// Titles start large, so they grow less with the reader's setting and keep their words whole.
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = { display: 1.25, title: 1.5 };

const TONES = {
  main: 'text-main',
  second: 'text-second',
  quiet: 'text-quiet',
  sage: 'text-sage',
  'on-action': 'text-on-action',
  'on-own-bubble': 'text-on-own-bubble',
  'on-mood': 'text-on-mood',
  caution: 'text-caution',
  error: 'text-error',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'main',
  className,
  'aria-live': live,
  ...props
}: Props) {
  const { role, children } = props;
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={MOST_GROWTH[variant]}
        className={clsx('min-w-0', VARIANTS[variant], TONES[tone], className)}
        aria-live={Platform.OS === 'web' ? live : undefined}
        {...props}
      />
      {(live || isSpokenRole(role)) && typeof children === 'string' && (
        <Spoken text={children} onlyChanges={Boolean(live)} />
      )}
    </>
  );
}

/** A problem, beside the control that has it. Shows nothing while there is none. */
export function ErrorText({ id, text }: { id?: string; text?: string }) {
  if (!text) return null;
  return (
    <Text id={id} role="alert" variant="caption" tone="error">
      {text}
    </Text>
  );
}
