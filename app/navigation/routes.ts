import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { FrameRange } from '@/domain/frameRange';

/** Frames that the Sheet scrolls to and highlights: in one column, or across all if it is null. */
export type SheetHighlight = FrameRange & { columnId: string | null };

export type RouteParams = {
  Projects: undefined;
  Scenes: { projectId: string };
  Sheet: { sceneId: string; highlight?: SheetHighlight };
  Playhead: { sceneId: string };
  Diagnostics: { sceneId: string };
  /** One scene of a project, a whole project, or, without parameters, a backup of every project. */
  Export: { projectId: string; sceneId?: string } | undefined;
  Restore: undefined;
  Settings: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export const useAppNavigation = useNavigation<StackNavigationProp<RouteParams>>;
