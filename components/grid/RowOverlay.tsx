import { memo, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { RADII, SPACING } from '@/constants/tokens';

import { ColumnViewport } from './ColumnViewport';
import { type GridOverlays, GridOverlaysContext, useGridContext } from './gridContext';

export function OverlayOutlet({ name }: { name: keyof GridOverlays }): ReactNode {
  return useContext(GridOverlaysContext)[name];
}

/** A layer that scrolls with the rows and covers all of them. Its origin is the top of frame 1. */
export const RowOverlay = memo(function RowOverlay(): ReactElement {
  const styles = useStyles();
  const { getPaletteTone } = useTheme();
  const { lengthFrames, layout } = useGridContext();
  return (
    <View aria-hidden style={[styles.layer, { height: layout.rowCount * layout.rowHeight }]}>
      {layout.rowCount > lengthFrames && (
        <View style={[styles.endLine, { top: lengthFrames * layout.rowHeight - 2 }]}>
          <View style={styles.endBadge}>
            <AppText
              variant="caption"
              colour={getPaletteTone('red').onSolid}
              allowFontScaling={false}
            >
              Scene ends
            </AppText>
          </View>
        </View>
      )}
      <OverlayOutlet name="rowOverlay" />
      <ColumnViewport>
        <OverlayOutlet name="columnOverlay" />
      </ColumnViewport>
    </View>
  );
});

const useStyles = createStylesHook(({ getPaletteTone }) => ({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  endLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: getPaletteTone('red').solid,
  },
  endBadge: {
    position: 'absolute',
    top: -8,
    right: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1.5,
    borderRadius: RADII.pill,
    backgroundColor: getPaletteTone('red').solid,
  },
}));
