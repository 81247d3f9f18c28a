import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/constants/tokens';

import { IconButton } from './IconButton';
import { createStylesHook } from './themeContext';

interface FloatingButtonProps {
  label: string;
  icon: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The round accent button of a `FloatingBar`. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <IconButton {...props} variant="primary" size={SIZES.floatingButton} />
    </View>
  );
}

const useStyles = createStylesHook(({ colours, shadows }) => ({
  surface: { borderRadius: RADII.pill, backgroundColor: colours.card, boxShadow: shadows.floating },
}));
