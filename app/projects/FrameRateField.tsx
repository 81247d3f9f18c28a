import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { TitledCard } from '@/components/forms/TitledCard';
import { FRAME_RATES } from '@/domain/records';

const LABEL = 'Frames per second';
const OPTIONS = FRAME_RATES.map((fps) => ({ value: fps, label: String(fps) }));
/** On a narrower window, one row would make the options smaller than a touch target. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 380;

export function FrameRateField(): ReactElement {
  const rowCount = useWindowDimensions().width < MIN_SINGLE_ROW_WINDOW_WIDTH ? 2 : 1;
  return (
    <TitledCard title={LABEL}>
      <SegmentedField
        name="fps"
        label={LABEL}
        options={OPTIONS}
        optionsPerRow={Math.ceil(OPTIONS.length / rowCount)}
      />
    </TitledCard>
  );
}
