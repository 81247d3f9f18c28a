import { useValue } from '@legendapp/state/react';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppTextInput } from '@/components/forms/AppTextInput';
import { PillButton } from '@/components/PillButton';
import { createStylesHook } from '@/components/themeContext';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { listRecentLabels, typeLabel } from '@/domain/keypad';
import { compareLabels } from '@/domain/labels';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { getColumnExposures } from '@/domain/sheet';
import { useStores } from '@/state/contexts';
import type { KeypadTool } from '@/state/keypadTool';

interface LetterEntryProps {
  tool: KeypadTool;
  onPressDigits: () => void;
}

/** Replaces the digit keys while the system keyboard types the label. */
export function LetterEntry({ tool, onPressDigits }: LetterEntryProps): ReactElement | null {
  const styles = useStyles();
  const sheet = useValue(useStores().sheetStore.sheet$.get);
  const state = useValue(tool.keypad$.get);
  // The input keeps its own text, because the tool applies a change only after pending edits. The
  // text belongs to one frame, so it clears when the cursor advances.
  const [draft, setDraft] = useState({ text: '', frame: 0 });
  if (!sheet || !state) return null;
  const { columnId, frame } = state;

  function enterLabel(text: string): void {
    setDraft({ text, frame });
    tool.updateKeypad((currentState) => typeLabel(currentState, text));
  }

  return (
    <View style={styles.row}>
      <AppTextInput
        label="Drawing label"
        variant="monoValue"
        value={draft.frame === frame ? draft.text : ''}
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
        {listRecentLabels(getColumnExposures(sheet, columnId), frame)
          .sort(compareLabels)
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
