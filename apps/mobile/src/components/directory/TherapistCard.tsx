import { useNavigation } from '@react-navigation/native';
import type { Therapist } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TagList } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { NOT_ACCEPTING } from '@/constants/wording';
import { useLargeText } from '@/hooks/useLargeText';
import { useRegion } from '@/hooks/useRegion';
import { useToday } from '@/hooks/useToday';
import { describeAway, describeLicence, openingOf } from '@/lib/directory/therapist-wording';

import { Fact, formatFact } from './Fact';
import { LicenceCaution } from './LicenceCaution';

const TOP_SPECIALTIES = 3;
const TOP_REGIONS = 2;

interface Props {
  therapist: Therapist;
  /** The specialties being searched for, which come first. */
  wanted?: readonly string[];
}

export function TherapistCard({ therapist, wanted = [] }: Props) {
  const navigation = useNavigation();
  const largeText = useLargeText();
  const specialties = [...therapist.specialties].sort(
    (a, b) => Number(wanted.includes(b)) - Number(wanted.includes(a)),
  );
  const region = useRegion();
  const away = describeAway(therapist, useToday());
  const others = specialties.length - TOP_SPECIALTIES;

  return (
    <Card
      className="gap-2.5"
      onPress={() => navigation.navigate('TherapistProfile', { therapistId: therapist.id })}
    >
      <View className="flex-row items-center gap-3">
        {!largeText && (
          <Avatar name={therapist.display_name} photoUrl={therapist.photo_url} size={56} />
        )}
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="heading" className="shrink">
              {therapist.display_name}
            </Text>
            <Icon name="checkmark-circle" size={16} color="action" label="Verified" />
          </View>
          <Text variant="caption" tone="second" numberOfLines={2}>
            {therapist.title}
          </Text>
        </View>
        {!largeText && <Icon name="chevron-forward" color="quiet" />}
      </View>
      {therapist.bio ? (
        <Text variant="caption" numberOfLines={2}>
          {openingOf(therapist.bio)}
        </Text>
      ) : null}
      <TagList
        labels={[...specialties.slice(0, TOP_SPECIALTIES), ...(others > 0 ? [`+${others}`] : [])]}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Fact small icon="earth-outline" text={describeLicence(therapist, TOP_REGIONS, region)} />
        <Fact small icon="language-outline" text={therapist.languages.join(', ')} />
        <Fact small {...formatFact(therapist)} />
        <Fact small icon="moon-outline" text={away ?? ''} />
      </View>
      <LicenceCaution small therapist={therapist} />
      {!therapist.accepting && (
        <Text variant="caption" tone="quiet">
          {NOT_ACCEPTING}
        </Text>
      )}
    </Card>
  );
}
