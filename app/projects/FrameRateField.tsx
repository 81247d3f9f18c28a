import type { ReactElement } from 'react';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { TitledCard } from '@/components/forms/TitledCard';
import { FRAME_RATES } from '@/domain/records';

const LABEL = 'Frames per second';
const OPTIONS = FRAME_RATES.map((fps) => ({ value: fps, label: String(fps) }));

export function FrameRateField(): ReactElement {
  return (
    <TitledCard title={LABEL}>
      <SegmentedField name="fps" label={LABEL} options={OPTIONS} />
    </TitledCard>
  );
}
