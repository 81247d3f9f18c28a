import type { Option } from '@/components/SegmentedControl';
import type { RepeatMode } from '@/domain/edits/repeatPattern';

export const REPEAT_OPTIONS: readonly Option<RepeatMode>[] = [
  { value: 'loop', label: 'Loop' },
  { value: 'pingPong', label: 'Ping-pong' },
];
