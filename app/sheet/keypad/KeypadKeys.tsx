import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { KeyRow, PanelKey } from '@/app/sheet/PanelKey';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTheme } from '@/components/themeContext';
import { deleteLastCharacter, KEYPAD_LENGTHS, typeDigit } from '@/domain/keypad';
import { formatCount } from '@/domain/text';
import type { KeypadTool } from '@/state/keypadTool';

export const DigitKeys = memo(function DigitKeys({
  tool,
  onPressLetters,
}: {
  tool: KeypadTool;
  onPressLetters: () => void;
}): ReactElement {
  const { colours } = useTheme();
  const renderDigit = (digit: string): ReactElement => (
    <PanelKey
      key={digit}
      label={digit}
      onPress={() => tool.updateKeypad((state) => typeDigit(state, digit))}
    >
      <AppText variant="monoValue" allowFontScaling={false} style={styles.number}>
        {digit}
      </AppText>
    </PanelKey>
  );
  return (
    <>
      <KeyRow>
        {[...'12345'].map(renderDigit)}
        <PanelKey label="Backspace" onPress={() => tool.updateKeypad(deleteLastCharacter)}>
          <Icon name="delete-left" colour={colours.strongText} />
        </PanelKey>
      </KeyRow>
      <KeyRow>
        {[...'67890'].map(renderDigit)}
        <PanelKey label="ABC" onPress={onPressLetters}>
          <AppText variant="smallButton" allowFontScaling={false}>
            ABC
          </AppText>
        </PanelKey>
      </KeyRow>
    </>
  );
});

export const LengthKeys = memo(function LengthKeys({ tool }: { tool: KeypadTool }): ReactElement {
  const { accent } = useTheme();
  return (
    <KeyRow>
      {KEYPAD_LENGTHS.map((length) => (
        <PanelKey
          key={length}
          label={`${length}f`}
          hint={`Exposes the drawing for ${formatCount(length, 'frame')}`}
          variant="primary"
          isTall
          onPress={() => tool.enterDrawing(length)}
        >
          <AppText
            variant="monoValue"
            colour={accent.onSolid}
            allowFontScaling={false}
            style={styles.number}
          >
            {length}
            <Text style={styles.unit}>f</Text>
          </AppText>
        </PanelKey>
      ))}
      <PanelKey
        label="+1f"
        hint="Lengthens the last drawing by 1 frame"
        isTall
        onPress={tool.extendLastDrawing}
      >
        <AppText variant="button" allowFontScaling={false}>
          +1f
        </AppText>
      </PanelKey>
    </KeyRow>
  );
});

const styles = StyleSheet.create({ number: { fontSize: 18 }, unit: { fontSize: 12 } });
