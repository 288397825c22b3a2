import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Section } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW =
  'min-h-14 flex-row items-center gap-3 border-t border-divider px-3 py-2.5 web:-outline-offset-4 web:focus-visible:rounded-lg';

/** Rows in one card, with dividers between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const card = (
    <Card flush>
      {/* Each row draws the line above itself, and this hides the first. */}
      <View className="-mt-px">{children}</View>
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

interface RowText {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
}

function RowContent({ icon, label, detail, danger }: RowText) {
  const largeText = useLargeText();
  return (
    <>
      <View
        className={clsx(
          'h-8 w-8 items-center justify-center rounded-sm',
          largeText && 'hidden',
          danger ? 'bg-error-wash' : 'bg-sage-wash',
        )}
      >
        <Icon name={icon} size={18} color={danger ? 'error' : 'sage'} />
      </View>
      <View className="flex-1">
        <Text tone={danger ? 'error' : 'main'}>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowText {
  onPress?(): void;
  /** At the row's end, in place of the chevron. */
  children?: ReactNode;
}

export function Row({ onPress, children, ...text }: RowProps) {
  return onPress ? (
    <Touchable className={ROW} onPress={onPress}>
      <RowContent {...text} />
      {children ?? <Icon name="chevron-forward" size={18} color="quiet" />}
    </Touchable>
  ) : (
    <View className={ROW}>
      <RowContent {...text} />
      {children}
    </View>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is easy to hit and is announced once. */
export function SwitchRow({ value, onChange, ...text }: SwitchRowProps) {
  return (
    <Touchable role="switch" aria-checked={value} className={ROW} onPress={() => onChange(!value)}>
      <RowContent {...text} />
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full border-2 px-0.5',
          value ? 'items-end border-action bg-action' : 'border-quiet bg-raised',
        )}
      >
        <View
          className={clsx('rounded-full', value ? 'h-6 w-6 bg-on-action' : 'ml-1 h-4 w-4 bg-quiet')}
        />
      </View>
    </Touchable>
  );
}
