import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;
const MIN_WIDE_SCREEN_WIDTH = 360;

interface ScreenShape {
  isLandscape: boolean;
  isShort: boolean;
  /** True when the width is small for the current text size. */
  isNarrow: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isShort: height < MIN_TALL_SCREEN_HEIGHT,
    isNarrow: width / Math.max(fontScale, 1) < MIN_WIDE_SCREEN_WIDTH,
  };
}
