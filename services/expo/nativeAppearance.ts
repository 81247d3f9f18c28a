import { Appearance } from 'react-native';

import type { Services } from '@/services/services';

export const setNativeAppearance: Services['setNativeAppearance'] = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
