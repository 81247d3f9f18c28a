import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/forms/FieldError';
import { FieldInput } from '@/components/forms/FieldInput';
import { useFormField } from '@/components/forms/useFormField';
import { useTouchDownValue } from '@/components/hooks/useTouchDownValue';
import { Icon } from '@/components/Icon';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { estimateBpm, recordTap } from '@/domain/tapTempo';
import { useServices } from '@/state/contexts';

export function BpmField(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { clock } = useServices();
  const { error, setValue } = useFormField('bpm');
  const tapTimesRef = useRef<readonly number[]>([]);

  const tapHandlers = useTouchDownValue(clock.getMonotonicTime, (time) => {
    tapTimesRef.current = recordTap(tapTimesRef.current, time);
    const bpm = estimateBpm(tapTimesRef.current);
    if (bpm !== null) setValue(String(bpm));
  });

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.field}>
          <AppText variant="smallLabel" colour={colours.secondaryText}>
            BPM
          </AppText>
          <FieldInput
            name="bpm"
            label="BPM"
            variant="monoDisplay"
            allowFontScaling={false}
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <Touchable aria-label="Tap tempo" {...tapHandlers} style={styles.tapButton}>
          <Icon name="hand-pointer" colour={colours.strongText} />
          <AppText variant="button">Tap tempo</AppText>
        </Touchable>
      </View>
      <FieldError message={error} style={styles.error} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  input: { height: 46, fontSize: 36 },
  error: { marginTop: SPACING.sm },
  tapButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.controlFill,
  },
}));
