import type { ReactElement } from 'react';

import type { ListRowProps } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { ListBottomSheet } from '@/components/overlays/ListBottomSheet';
import { StatusMessage } from '@/components/StatusMessage';
import { useTheme } from '@/components/themeContext';
import { MARKER_APPEARANCES } from '@/constants/appearances';
import { getMarkerRange } from '@/domain/frameRange';
import type { Marker } from '@/domain/records';
import { formatFrameRange } from '@/domain/text';

interface MarkerListProps {
  title: string;
  emptyTitle: string;
  markers: readonly Marker[];
  onSelect: (marker: Marker) => void;
}

export function MarkerList({
  title,
  emptyTitle,
  markers,
  onSelect,
}: MarkerListProps): ReactElement {
  const { getPaletteTone } = useTheme();

  function describeMarker(marker: Marker): ListRowProps {
    const { label, icon, colourName } = MARKER_APPEARANCES[marker.kind];
    const subtitle = `${label} · ${formatFrameRange(getMarkerRange(marker))}`;
    return {
      icon,
      tone: getPaletteTone(colourName),
      title: marker.text,
      subtitle,
      hasChevron: true,
    };
  }

  if (markers.length > 0)
    return (
      <ListBottomSheet
        title={title}
        items={markers}
        describeItem={describeMarker}
        onSelect={onSelect}
      />
    );
  return (
    <BottomSheet title={title}>
      <BottomSheetScrollView>
        <StatusMessage
          graphic="location-dot"
          title={emptyTitle}
          message="Tap + Marker, or long-press the marker strip on the right of the sheet."
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
