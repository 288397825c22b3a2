import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'text-display font-bold',
  title: 'text-title font-semibold',
  heading: 'text-heading font-semibold',
  body: 'text-body',
  strong: 'text-body font-semibold',
  caption: 'text-caption',
  captionStrong: 'text-caption font-semibold',
  small: 'text-small',
  smallStrong: 'text-small font-semibold',
  label: 'text-small font-semibold uppercase tracking-wide',
};

const TONES = {
  main: 'text-main',
  second: 'text-second',
  quiet: 'text-quiet',
  sage: 'text-sage',
  'on-action': 'text-on-action',
  'on-mood': 'text-on-mood',
  caution: 'text-caution',
  error: 'text-error',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'main', className, ...props }: Props) {
  return <NativeText className={clsx(VARIANTS[variant], TONES[tone], className)} {...props} />;
}
