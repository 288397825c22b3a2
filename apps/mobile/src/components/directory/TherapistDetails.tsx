import type { Therapist } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Tag, TagList } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { describeAway, describeLicence, describeReply } from '@/lib/directory/therapist-wording';

import { Fact, formatFact } from './Fact';
import { LicenceCaution } from './LicenceCaution';

function Essay({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Text selectable tone="second">
        {text}
      </Text>
    </Section>
  );
}

export function TherapistDetails({ therapist }: { therapist: Therapist }) {
  const { credentials, licence_region, specialties, away_note } = therapist;
  const today = useToday();
  const away = describeAway(therapist, today);
  const licence = describeLicence(therapist);
  return (
    <>
      <View className="items-center gap-1">
        <Avatar name={therapist.display_name} photoUrl={therapist.photo_url} size={96} />
        <Text role="heading" variant="title" className="mt-2 max-w-full text-center">
          {therapist.display_name}
        </Text>
        <Text variant="caption" tone="second" className="mb-1 max-w-full text-center">
          {therapist.title}
        </Text>
        {therapist.verification === 'verified' && (
          <Tag icon="checkmark-circle" label="Credentials verified" />
        )}
      </View>
      {therapist.verification !== 'verified' && (
        <Notice variant="waiting" text="These credentials are not verified at the moment." />
      )}
      <LicenceCaution therapist={therapist} />
      {away_note ? (
        <Notice icon="moon-outline" title={away ?? 'Away'} text={away_note} />
      ) : (
        away && <Notice icon="moon-outline" text={away} />
      )}
      <Essay title="About" text={therapist.bio} />
      {/* A keyboard needs somewhere to stop in order to scroll the profile. */}
      <Card tabIndex={0} className="gap-3">
        <Fact icon="ribbon-outline" text={[credentials, licence].filter(Boolean).join(' · ')} />
        {!licence.includes(licence_region) && <Fact icon="earth-outline" text={licence_region} />}
        <Fact icon="language-outline" text={therapist.languages.join(', ')} />
        <Fact {...formatFact(therapist)} />
        <Fact
          icon="wallet-outline"
          text={therapist.fees || 'Ask about fees. The app is free, but sessions may not be.'}
        />
        {!away && <Fact icon="time-outline" text={describeReply(therapist, today) ?? ''} />}
      </Card>
      {specialties.length > 0 && (
        <Section title="Specialties">
          <TagList labels={specialties} />
        </Section>
      )}
      <Essay title="Approach" text={therapist.approach} />
    </>
  );
}
