import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '@/components/themeContext';

/** Divides every row height, so that the lines are continuous from block to block. */
const LINE_SPACING = 8;

/** Hatches the bottom `height` of a block: the rows that lie past the scene's end. */
export const PastEndHatching = memo(function PastEndHatching({
  width,
  height,
}: {
  width: number;
  height: number;
}): ReactElement {
  const { getPaletteTone } = useTheme();
  const lines = range(0, width + height, LINE_SPACING).map(
    (left) => `M${left} 0l${-height} ${height}`,
  );
  return (
    <View style={styles.hatching}>
      <Svg width={width} height={height}>
        <Path d={lines.join('')} stroke={getPaletteTone('red').solid} strokeOpacity={0.18} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ hatching: { position: 'absolute', bottom: 0 } });
