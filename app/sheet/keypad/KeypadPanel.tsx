import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement, useReducer } from 'react';
import { View } from 'react-native';

import { PanelHeader } from '@/app/sheet/PanelHeader';
import { AppText } from '@/components/AppText';
import { DockedPanel } from '@/components/DockedPanel';
import { fitFontSize, LABEL_METRICS } from '@/components/grid/fitFontSize';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { PillButton } from '@/components/PillButton';
import { Stepper } from '@/components/Stepper';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { cycleCountStep, getShownLabel, stepLabel, toggleBlank } from '@/domain/keypad';
import type { Column } from '@/domain/records';
import type { KeypadTool } from '@/state/keypadTool';

import { DigitKeys, LengthKeys } from './KeypadKeys';
import { LetterEntry } from './LetterEntry';

const LABEL_WIDTH = 48;
/** The most characters of a column's name and a frame number that share the header's first line. */
const MAX_ONE_LINE_LENGTH = 7;

function EntryOptions({ tool }: { tool: KeypadTool }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { isNarrow, isLandscape } = useScreenShape();
  const countStep = useValue(() => tool.keypad$.get()?.countStep);
  const isBlankNext = useValue(() => tool.keypad$.get()?.isBlankNext);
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
        isChecked={isBlankNext}
        variant={isBlankNext ? 'primary' : 'neutral'}
        isCompact
        onPress={() => tool.updateKeypad(toggleBlank)}
      />
    </View>
  );
}

function ShownLabel({ tool }: { tool: KeypadTool }): ReactElement {
  const styles = useStyles();
  const state = useValue(tool.keypad$.get);
  const label = state ? getShownLabel(state) : '';
  const fontSize = fitFontSize(label, LABEL_WIDTH, { ...LABEL_METRICS, maxFontSize: 17 });
  return (
    <AppText
      variant="monoValue"
      isCentred
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, { fontSize }]}
    >
      {label}
    </AppText>
  );
}

const LabelStepper = memo(function LabelStepper({ tool }: { tool: KeypadTool }): ReactElement {
  const styles = useStyles();
  return (
    <Stepper
      label="label"
      onStep={(step) => tool.updateKeypad((state) => stepLabel(state, step))}
      style={styles.stepper}
    >
      <ShownLabel tool={tool} />
    </Stepper>
  );
});

interface KeypadPanelProps {
  columns: readonly Column[];
  tool: KeypadTool;
}

function KeypadHeader({ columns, tool }: KeypadPanelProps): ReactElement | null {
  const { isNarrow } = useScreenShape();
  const state = useValue(tool.keypad$.get);
  const column = columns.find(({ id }) => id === state?.columnId);
  if (!state || !column) return null;
  const fitsOneLine = !isNarrow && `${column.name}${state.frame}`.length <= MAX_ONE_LINE_LENGTH;
  return (
    <PanelHeader
      columnName={column.name}
      position={`frame ${state.frame}`}
      subtitle={fitsOneLine ? 'Next drawing' : undefined}
      onDone={tool.closeKeypad}
    >
      <LabelStepper tool={tool} />
    </PanelHeader>
  );
}

/** Each part subscribes to what it shows, so an entry renders none of the keys. */
export const KeypadPanel = memo(function KeypadPanel({
  columns,
  tool,
}: KeypadPanelProps): ReactElement {
  const [isTypingLetters, toggleLetters] = useReducer((isTyping: boolean) => !isTyping, false);
  // In landscape the system keyboard leaves room for only two rows.
  const isMinimal = useScreenShape().isLandscape && isTypingLetters;
  return (
    <DockedPanel surface="bottomSheet">
      {!isMinimal && <KeypadHeader columns={columns} tool={tool} />}
      {isTypingLetters ? (
        <LetterEntry tool={tool} onPressDigits={toggleLetters} />
      ) : (
        <DigitKeys tool={tool} onPressLetters={toggleLetters} />
      )}
      {!isMinimal && <EntryOptions tool={tool} />}
      <LengthKeys tool={tool} />
    </DockedPanel>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  stepper: { backgroundColor: colours.card },
  label: { width: LABEL_WIDTH, marginHorizontal: -6 },
  options: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -6 },
  prompt: { flex: 1, paddingLeft: 4 },
}));
