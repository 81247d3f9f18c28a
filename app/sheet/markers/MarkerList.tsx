import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowCardItem } from '@/components/Card';
import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { useCurrentOverlay } from '@/components/overlays/overlayContext';
import { ScreenList } from '@/components/ScreenList';
import { StatusMessage } from '@/components/StatusMessage';
import { useTheme } from '@/components/themeContext';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { getMarkerRange } from '@/domain/frameRange';
import type { Marker } from '@/domain/records';
import { formatFrameRange } from '@/domain/text';

const ESTIMATED_ROW_HEIGHT = 60;
const MAX_HEIGHT_RATIO = 0.7;

interface MarkerListProps {
  title: string;
  markers: readonly Marker[];
  onSelect: (marker: Marker) => void;
}

export function MarkerList({ title, markers, onSelect }: MarkerListProps): ReactElement {
  const { getPaletteTone } = useTheme();
  const { closeOverlay } = useCurrentOverlay();
  const bottomPadding = useBottomPadding();
  // A virtualised list has no height of its own. The extra row leaves room for wrapped text.
  const height = Math.min(
    (markers.length + 1) * ESTIMATED_ROW_HEIGHT + bottomPadding,
    useWindowDimensions().height * MAX_HEIGHT_RATIO,
  );

  function renderMarker(marker: Marker, index: number): ReactElement {
    const { label, icon, colourName } = MARKER_APPEARANCES[marker.kind];
    return (
      <RowCardItem isFirst={index === 0} isLast={index === markers.length - 1}>
        <ListRow
          icon={icon}
          tone={getPaletteTone(colourName)}
          title={marker.text}
          subtitle={`${label} · ${formatFrameRange(getMarkerRange(marker))}`}
          hasChevron
          onPress={() => {
            closeOverlay();
            onSelect(marker);
          }}
        />
      </RowCardItem>
    );
  }

  return (
    <BottomSheet title={title}>
      {markers.length === 0 ? (
        <BottomSheetScrollView>
          <StatusMessage
            graphic="location-dot"
            title="No markers yet"
            message="Tap + Marker, or long-press the strip on the right of the sheet."
          />
        </BottomSheetScrollView>
      ) : (
        <View style={[styles.list, { height }]}>
          <ScreenList
            items={markers}
            getKey={({ id }) => id}
            renderItem={renderMarker}
            estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
            bottomInset={bottomPadding}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 } });
