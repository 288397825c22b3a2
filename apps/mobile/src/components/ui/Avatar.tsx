import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { mediaUrl } from '@/lib/api/media-url';
import { initialsOf } from '@/lib/initials';

import { Text } from './Text';

const TINTS = ['bg-mood-1', 'bg-mood-2', 'bg-mood-3', 'bg-mood-4', 'bg-mood-5'];

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** The initials lie under the photo, so they show while it loads and when it can't. */
export function Avatar({ name, photoUrl, size = 44 }: Props) {
  const tint = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${TINTS[tint % TINTS.length]}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        tone="on-mood"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {photoUrl ? (
        <Image
          source={mediaUrl(photoUrl)}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
