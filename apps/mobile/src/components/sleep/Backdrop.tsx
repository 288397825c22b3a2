import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { mediaUrl } from '@/lib/api/media-url';

const { page } = PALETTES.dark;
// Dark enough from the top that the header's icons stand out on a white cover.
const SHADE = [`${page}99`, page] as const;

/** The cover, blurred, and fading into the page before the title. */
export function Backdrop({ coverPath }: { coverPath?: string | null }) {
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-3/5 overflow-hidden bg-night">
      {coverPath ? (
        <Image
          source={mediaUrl(coverPath)}
          accessibilityLabel=""
          blurRadius={40}
          cachePolicy="memory-disk"
          // A blur fades at its edges, so they lie outside.
          style={{ position: 'absolute', inset: -80 }}
        />
      ) : null}
      <LinearGradient colors={SHADE} locations={[0, 0.9]} style={StyleSheet.absoluteFill} />
    </View>
  );
}
