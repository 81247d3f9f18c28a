import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { type FontSource, useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/tokens';

const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.mono]: SpaceMono_400Regular,
  [FONT_FAMILIES.monoBold]: SpaceMono_700Bold,
  ...(FontAwesome6 as { font: Record<string, FontSource> }).font,
};

/** Returns true once the bundled fonts have loaded, or have failed and left the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
