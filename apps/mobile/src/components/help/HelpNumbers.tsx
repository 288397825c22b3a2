import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ErrorText, Text } from '@/components/ui/Text';
import { HELP_LINES } from '@/constants/help-lines';
import { useAbout } from '@/hooks/useAbout';

const WAYS = {
  call: { scheme: 'tel', verb: 'Call', icon: 'call' },
  text: { scheme: 'sms', verb: 'Text', icon: 'chatbubble' },
} as const;

interface DialProps {
  way?: keyof typeof WAYS;
  number: string;
  urgent?: boolean;
}

function Dial({ way = 'call', number, urgent }: DialProps) {
  const { scheme, verb, icon } = WAYS[way];
  const { mutate, isError } = useMutation({
    mutationFn: () => Linking.openURL(`${scheme}:${number.replace(/[^+\d]/g, '')}`),
  });
  return (
    <View className="max-w-full grow gap-1">
      <Button
        label={`${verb} ${number}`}
        icon={icon}
        variant={urgent ? 'primary' : 'secondary'}
        compact={!urgent}
        onPress={mutate}
      />
      {isError && <ErrorText text={`This device can’t do that. ${verb} ${number} from a phone.`} />}
    </View>
  );
}

function Line({ title, detail, children }: { title: string; detail: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="second">
          {detail}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

export function HelpNumbers({ country }: { country?: string }) {
  const lines = country ? HELP_LINES[country] : undefined;
  const { clinic_name, crisis_phone } = useAbout();
  return (
    <>
      {lines ? (
        <>
          <Line title="In danger now" detail="Emergency services">
            <Dial urgent number={lines.emergency} />
          </Line>
          <Line
            title="Talk to someone"
            detail={lines.closesAtTimes ? `${lines.name}. Not open at all hours.` : lines.name}
          >
            <Dial number={lines.call} />
            {lines.text && <Dial way="text" number={lines.text} />}
          </Line>
        </>
      ) : (
        <Notice variant="caution" text="In a crisis, contact your local emergency services." />
      )}
      {crisis_phone && (
        <Line title={clinic_name ?? 'Your clinic'} detail="The clinic’s own crisis line">
          <Dial number={crisis_phone} />
        </Line>
      )}
    </>
  );
}
