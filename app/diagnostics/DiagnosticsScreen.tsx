import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ScreenProps, useAppNavigation } from '@/app/navigation/routes';
import { type OpenSheet, SheetLoader } from '@/app/navigation/SheetLoader';
import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { Notice } from '@/components/Notice';
import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenList } from '@/components/ScreenList';
import { StatusMessage } from '@/components/StatusMessage';
import { useTheme } from '@/components/themeContext';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/constants/tokens';
import { computeDiagnostics, type Diagnostic, type DiagnosticType } from '@/domain/diagnostics';
import { formatInteger } from '@/domain/text';

import { DiagnosticCounts } from './DiagnosticCounts';
import { DiagnosticOptionsCard } from './DiagnosticOptionsCard';
import { DiagnosticRow } from './DiagnosticRow';

/** Probable mistakes come before choices that may be deliberate. */
const SECTION_ORDER: readonly DiagnosticType[] = ['overlap', 'outOfRange', 'gap', 'longHold'];

function DiagnosticsView({ sheet, project }: OpenSheet): ReactElement {
  const navigation = useAppNavigation();
  const { colours, getPaletteTone } = useTheme();
  const { isShort } = useScreenShape();
  const bottomPadding = useBottomPadding();
  const diagnostics = useMemo(() => {
    const ungrouped = computeDiagnostics(sheet, project);
    return SECTION_ORDER.flatMap((sectionType) =>
      ungrouped.filter(({ type }) => type === sectionType),
    );
  }, [project, sheet]);

  function highlightDiagnostic({ columnId, startFrame, endFrame }: Diagnostic): void {
    navigation.popTo('Sheet', {
      sceneId: sheet.scene.id,
      highlight: { columnId, startFrame, endFrame },
    });
  }

  const optionsCard = <DiagnosticOptionsCard project={project} />;
  const header = (
    <View style={styles.header}>
      {isShort && optionsCard}
      <Notice message="These are review prompts, not artistic judgments or delivery approval." />
      <DiagnosticCounts diagnostics={diagnostics} />
      {diagnostics.length === 0 && (
        <StatusMessage
          graphic="magnifying-glass"
          tone={getPaletteTone('overlay2')}
          title="Nothing flagged"
          message="These four checks only look at frame numbers. Whether the timing works is still your call."
        />
      )}
    </View>
  );

  return (
    <>
      <TitleBar
        title="Diagnostics"
        subtitle={`${formatInteger(diagnostics.length)} to review · ${sheet.scene.name}`}
      />
      <ScreenList
        header={header}
        hasHeaderInput
        items={diagnostics}
        getKey={(_diagnostic, index) => String(index)}
        estimatedItemHeight={62}
        bottomInset={isShort ? bottomPadding : undefined}
        renderItem={(diagnostic, index) => (
          <DiagnosticRow
            diagnostic={diagnostic}
            columnName={
              sheet.columns.find(({ id }) => id === diagnostic.columnId)?.name ?? 'Marker'
            }
            isFirst={diagnostics[index - 1]?.type !== diagnostic.type}
            isLast={diagnostics[index + 1]?.type !== diagnostic.type}
            onPress={() => highlightDiagnostic(diagnostic)}
          />
        )}
      />
      {!isShort && (
        <View style={[styles.footer, { borderColor: colours.divider }]}>
          <ScreenFooter>
            <View style={styles.options}>{optionsCard}</View>
          </ScreenFooter>
        </View>
      )}
    </>
  );
}

export function DiagnosticsScreen({ route }: ScreenProps<'Diagnostics'>): ReactElement {
  return (
    <SheetLoader sceneId={route.params.sceneId}>
      {(openSheet) => <DiagnosticsView {...openSheet} />}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { borderTopWidth: 1 },
  options: { flex: 1 },
});
