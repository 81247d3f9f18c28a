import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { COLUMN_TYPE_APPEARANCES } from '@/constants/appearances';
import type { Column } from '@/domain/records';

import { ColumnViewport } from './ColumnViewport';
import { fitFontSize } from './fitFontSize';
import { useGridContext } from './gridContext';
import { GRID_HEADER_HEIGHT } from './gridLayout';

const NAME_METRICS = { characterWidth: 0.72, minFontSize: 9, maxFontSize: 12 };

/** The header is read-only where a handler is omitted. */
export interface GridHeaderHandlers {
  onAddColumn?: () => void;
  onPressColumn?: (column: Column) => void;
  onAddMarker?: () => void;
}

interface ColumnHeaderProps {
  column: Column;
  left: number;
  width: number;
  onPress?: (column: Column) => void;
}

const ColumnHeader = memo(function ColumnHeader({
  column,
  left,
  width,
  onPress,
}: ColumnHeaderProps): ReactElement {
  const styles = useStyles();
  const { getColumnTone } = useTheme();
  const style = [styles.columnHeader, { left, width }];
  const fontSize = fitFontSize(column.name, width - 4, NAME_METRICS);
  const content = (
    <>
      <Icon
        name={COLUMN_TYPE_APPEARANCES[column.type].icon}
        size={12}
        colour={getColumnTone(column.colour).solid}
      />
      <AppText
        variant="caption"
        isCentred
        allowFontScaling={false}
        numberOfLines={fontSize === NAME_METRICS.minFontSize ? 2 : 1}
        style={[styles.name, { fontSize, lineHeight: fontSize + 3 }]}
      >
        {column.name}
      </AppText>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={`${column.name} column`} onPress={() => onPress(column)} style={style}>
      {content}
    </Touchable>
  );
});

export const GridHeader = memo(function GridHeader({
  onAddColumn,
  onPressColumn,
  onAddMarker,
}: GridHeaderHandlers): ReactElement {
  const { layout, renderedColumns } = useGridContext();
  const styles = useStyles();
  const { colours } = useTheme();
  const renderTitle = (title: string): ReactElement => (
    <AppText variant="smallLabel" colour={colours.secondaryText} allowFontScaling={false}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      <View style={[styles.corner, { width: layout.rulerWidth }]}>
        {onAddColumn ? (
          <PillButton
            label="Column"
            accessibleName="Add column"
            icon="plus"
            variant="tinted"
            isCompact
            onPress={onAddColumn}
          />
        ) : (
          renderTitle('Frame')
        )}
      </View>
      <ColumnViewport>
        {renderedColumns.map(({ column, left }) => (
          <ColumnHeader
            key={column.id}
            column={column}
            left={left}
            width={layout.columnWidth}
            onPress={onPressColumn}
          />
        ))}
      </ColumnViewport>
      <View style={[styles.corner, { width: layout.gutterWidth }]}>
        {onAddMarker ? (
          <PillButton
            label="Marker"
            accessibleName="Add marker"
            icon="plus"
            isCompact
            onPress={onAddMarker}
          />
        ) : (
          renderTitle('Markers')
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  header: {
    height: GRID_HEADER_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    borderColor: colours.heavyLine,
  },
  corner: { alignItems: 'center', justifyContent: 'center' },
  columnHeader: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
  },
  name: { alignSelf: 'stretch' },
}));
