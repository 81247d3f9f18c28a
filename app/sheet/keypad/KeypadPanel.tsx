import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement, useReducer } from 'react';
import { View } from 'react-native';

import { PanelHeader } from '@/app/sheet/PanelParts';
import { AppText } from '@/components/AppText';
import { DockedPanel } from '@/components/DockedPanel';
import { fitFontSize, LABEL_METRICS } from '@/components/grid/fitFontSize';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { PillButton } from '@/components/PillButton';
import { Stepper } from '@/components/Stepper';
import { createStylesHook, useTheme } from '@/components/themeContext';
import {
  cycleCountStep,
  getShownLabel,
  type KeypadState,
  stepLabel,
  toggleBlank,
} from '@/domain/keypad';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import type { KeypadTool } from '@/state/keypadTool';

import { DigitKeys, LengthKeys } from './KeypadKeys';
import { LetterEntry } from './LetterEntry';

const LABEL_WIDTH = 48;

const EntryOptions = memo(function EntryOptions({
  tool,
  countStep,
  isBlankNext,
}: Pick<KeypadState, 'countStep' | 'isBlankNext'> & { tool: KeypadTool }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { isNarrow, isLandscape } = useScreenShape();
  return (
    <View style={styles.options}>
      <AppText
        variant="smallLabel"
        colour={colours.secondaryText}
        numberOfLines={1}
        style={styles.prompt}
      >
        {isNarrow || isLandscape ? 'Expose it for' : 'Expose it for this many frames'}
      </AppText>
      <PillButton
        label={`Count by ${String(countStep).replace('-', '−')}`}
        isCompact
        onPress={() => tool.updateKeypad(cycleCountStep)}
      />
      <PillButton
        label="Blank"
        variant={isBlankNext ? 'primary' : 'neutral'}
        isCompact
        onPress={() => tool.updateKeypad(toggleBlank)}
      />
    </View>
  );
});

export function KeypadPanel({
  sheet,
  tool,
}: {
  sheet: Sheet;
  tool: KeypadTool;
}): ReactElement | null {
  const styles = useStyles();
  const { isNarrow } = useScreenShape();
  const state = useValue(tool.keypad$.get);
  const [isTypingLetters, toggleLetters] = useReducer((isTyping: boolean) => !isTyping, false);
  const column = sheet.columns.find(({ id }) => id === state?.columnId);
  if (!state || !column) return null;

  const label = getShownLabel(state);
  const fontSize = fitFontSize(label, LABEL_WIDTH, { ...LABEL_METRICS, maxFontSize: 17 });
  return (
    <DockedPanel surface="bottomSheet">
      <PanelHeader
        columnName={column.name}
        position={`frame ${state.frame}`}
        subtitle={isNarrow ? undefined : 'Next drawing'}
        onDone={tool.closeKeypad}
      >
        <Stepper
          label="label"
          onStep={(step) => tool.updateKeypad((currentState) => stepLabel(currentState, step))}
          style={styles.stepper}
        >
          <AppText
            testID="keypad-label"
            variant="monoValue"
            isCentred
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, { fontSize }]}
          >
            {label}
          </AppText>
        </Stepper>
      </PanelHeader>
      {isTypingLetters ? (
        <LetterEntry
          tool={tool}
          state={state}
          exposures={getColumnExposures(sheet, column.id)}
          onPressDigits={toggleLetters}
        />
      ) : (
        <DigitKeys tool={tool} onPressLetters={toggleLetters} />
      )}
      <EntryOptions tool={tool} countStep={state.countStep} isBlankNext={state.isBlankNext} />
      <LengthKeys tool={tool} />
    </DockedPanel>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  stepper: { backgroundColor: colours.card },
  label: { width: LABEL_WIDTH, marginHorizontal: -6 },
  options: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -6 },
  prompt: { flex: 1, paddingLeft: 4 },
}));
