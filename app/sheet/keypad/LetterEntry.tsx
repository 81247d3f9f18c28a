import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppTextInput } from '@/components/forms/AppTextInput';
import { PillButton } from '@/components/PillButton';
import { createStylesHook } from '@/components/themeContext';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { type KeypadState, listRecentLabels, typeLabel } from '@/domain/keypad';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { Exposure } from '@/domain/records';
import { compareText } from '@/domain/text';
import type { KeypadTool } from '@/state/keypadTool';

interface LetterEntryProps {
  tool: KeypadTool;
  state: KeypadState;
  exposures: readonly Exposure[];
  onPressDigits: () => void;
}

/** Replaces the digit keys while the system keyboard types the label. */
export function LetterEntry({
  tool,
  state,
  exposures,
  onPressDigits,
}: LetterEntryProps): ReactElement {
  const styles = useStyles();
  // The input keeps its own text, because the tool applies a change only after pending edits. The
  // text belongs to one frame, so it clears when the cursor advances.
  const [draft, setDraft] = useState({ text: '', frame: state.frame });

  function enterLabel(text: string): void {
    setDraft({ text, frame: state.frame });
    tool.updateKeypad((currentState) => typeLabel(currentState, text));
  }

  return (
    <View style={styles.row}>
      <AppTextInput
        label="Drawing label"
        variant="monoValue"
        value={draft.frame === state.frame ? draft.text : ''}
        placeholder="Label"
        onChangeText={enterLabel}
        onSubmitEditing={onPressDigits}
        maxLength={MAX_TEXT_LENGTHS.label}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        autoFocus
        style={styles.input}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {/* Sorted, so that a label stays under the finger from one entry to the next. */}
        {listRecentLabels(exposures, state.frame)
          .sort(compareText)
          .map((label) => (
            <PillButton
              key={label}
              label={label}
              variant={label === state.label ? 'tinted' : 'secondary'}
              onPress={() => enterLabel(label)}
            />
          ))}
      </ScrollView>
      <PillButton label="123" onPress={onPressDigits} />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', gap: 6 },
  input: {
    width: 88,
    minWidth: 88,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colours.card,
  },
}));
