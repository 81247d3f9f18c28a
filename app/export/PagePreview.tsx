import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { useMeasuredSize } from '@/components/hooks/useMeasuredSize';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { BottomSheetScrollView } from '@/components/overlays/BottomSheetScrollView';
import { createStylesHook } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
import { PAPER_DIMENSIONS, type PaperDimensions } from '@/domain/export/exportFormats';
import type { PrintDocument } from '@/domain/export/pdf/paginateSheets';
import { useServices, useStores } from '@/state/contexts';

const ENLARGED_SCALE = 1.3;

interface PaperViewProps {
  html: string;
  paper: PaperDimensions;
  scale: number;
}

function PaperView({ html, paper, scale }: PaperViewProps): ReactElement {
  const styles = useStyles();
  const { HtmlPreview } = useServices();
  const size = { width: paper.width * scale, height: paper.height * scale };
  return (
    <View aria-hidden style={[styles.paper, size]}>
      <HtmlPreview html={html} />
    </View>
  );
}

interface PagePreviewProps {
  document: PrintDocument;
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
}

/** Shows one page at a time, from the HTML that is printed. Tapping the page enlarges it. */
export function PagePreview({ document, pageIndex, onChangePage }: PagePreviewProps): ReactElement {
  const styles = useStyles();
  const { overlayStore } = useStores();
  const [area, handleLayout] = useMeasuredSize();
  const html = useMemo(() => document.renderHtml(pageIndex, pageIndex + 1), [document, pageIndex]);
  const paper = PAPER_DIMENSIONS[document.paperSize];
  const scale = Math.min(area.width / paper.width, area.height / paper.height);
  const pagePosition = `${pageIndex + 1} of ${document.pageCount}`;

  function enlargePage(): void {
    overlayStore.openOverlay(
      <BottomSheet title={`Page ${pagePosition}`}>
        <BottomSheetScrollView>
          <ScrollView horizontal tabIndex={0}>
            <PaperView html={html} paper={paper} scale={ENLARGED_SCALE} />
          </ScrollView>
        </BottomSheetScrollView>
      </BottomSheet>,
    );
  }

  function renderPageButton(label: string, icon: string, targetIndex: number): ReactElement {
    if (document.pageCount === 1) return <View style={styles.margin} />;
    return (
      <IconButton
        label={label}
        icon={icon}
        variant="secondary"
        size={32}
        isDisabled={targetIndex < 0 || targetIndex >= document.pageCount}
        onPress={() => onChangePage(targetIndex)}
      />
    );
  }

  return (
    <View style={styles.pager}>
      {renderPageButton('Previous page', 'chevron-left', pageIndex - 1)}
      <Touchable
        aria-label={`Enlarge page ${pagePosition}`}
        onPress={enlargePage}
        onLayout={handleLayout}
        style={styles.pageArea}
      >
        {scale > 0 && <PaperView html={html} paper={paper} scale={scale} />}
      </Touchable>
      {renderPageButton('Next page', 'chevron-right', pageIndex + 1)}
    </View>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  pager: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  margin: { width: SPACING.md },
  pageArea: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: '#ffffff', boxShadow: shadows.floating, pointerEvents: 'none' },
}));
