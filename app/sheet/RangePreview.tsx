import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';

import { TitledCard } from '@/components/forms/TitledCard';
import { Notice } from '@/components/Notice';
import { countFrames, type FrameRange } from '@/domain/frameRange';
import { formatCount, formatFrameRange } from '@/domain/text';
import { formatLength } from '@/helpers/formatLength';

interface RangePreviewProps {
  /** Null while the form is invalid. */
  frameRange: FrameRange | null;
  fps: number;
  sceneLengthFrames: number;
  graphic?: ReactElement;
}

/** The frames that saving a form will write. */
export function RangePreview({
  frameRange,
  fps,
  sceneLengthFrames,
  graphic,
}: RangePreviewProps): ReactElement {
  if (!frameRange)
    return <TitledCard graphic={graphic} title="No frames yet" detail="Check the values above" />;
  const excessFrameCount = frameRange.endFrame - sceneLengthFrames;
  return (
    <TitledCard
      graphic={graphic}
      title={upperFirst(formatFrameRange(frameRange))}
      detail={formatLength(countFrames(frameRange), fps)}
    >
      {excessFrameCount > 0 && (
        <Notice
          isWarning
          message={`Ends ${formatCount(excessFrameCount, 'frame')} after the scene does.`}
        />
      )}
    </TitledCard>
  );
}
