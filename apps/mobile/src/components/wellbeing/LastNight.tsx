import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup } from '@/components/ui/Rows';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useCatalogItem } from '@/hooks/useCatalog';
import { useNeedsNetwork } from '@/hooks/useDownloads';
import { useMinute } from '@/hooks/useMinute';
import { useOpenItem } from '@/hooks/useOpenItem';
import { useListening } from '@/hooks/usePlayback';
import type { SavedPlace } from '@/lib/audio/listening';
import { clockLabel } from '@/lib/catalog/labels';
import { listening } from '@/stores/listening';

import { ShelfTitle } from './Shelf';

const DAY_MS = 24 * 3_600_000;

const dismiss = () => listening.setState({ lastNight: null });

function PlaceRow({ place, ...row }: { place: SavedPlace; icon: IconName; label: string }) {
  const open = useOpenItem();
  const item = useCatalogItem(place.id);
  const needsNetwork = useNeedsNetwork(item);
  if (!item) return null;
  if (place.position >= place.duration) return <Row {...row} detail={`The end of ${item.title}`} />;
  if (needsNetwork) return <Row {...row} detail={OFFLINE_AUDIO} />;
  return (
    <Row
      {...row}
      detail={`${item.title}, at ${clockLabel(place.position)}`}
      onPress={() => {
        open(item, place);
        dismiss();
      }}
    >
      <Icon name="play" color="action" />
    </Row>
  );
}

/** The way back into a story that the listener fell asleep to. */
export function LastNight() {
  const night = useListening((state) => state.lastNight);
  const story = useCatalogItem(night?.touched.id ?? null);
  const now = useMinute();
  if (!night || !story) return null;
  const title = now - night.at < DAY_MS ? 'Last night' : 'Last time';
  return (
    <View role="group" aria-label={title} className="pb-1">
      <ShelfTitle title={title}>
        <IconButton
          icon="close"
          label="Dismiss"
          variant="quiet"
          className="-mr-3"
          onPress={dismiss}
        />
      </ShelfTitle>
      <RowGroup>
        <PlaceRow
          icon="hand-left-outline"
          label="When you last touched the phone"
          place={night.touched}
        />
        <PlaceRow icon="moon-outline" label="Where it stopped" place={night.stopped} />
      </RowGroup>
    </View>
  );
}
