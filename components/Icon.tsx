import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { memo, type ReactElement } from 'react';

interface IconProps {
  /** A Font Awesome 6 Free icon name. */
  name: string;
  colour: string;
  size?: number;
}

/** Decorative: the enclosing control supplies the accessible name. */
export const Icon = memo(function Icon({ name, colour, size = 16 }: IconProps): ReactElement {
  return <FontAwesome6 name={name} size={size} color={colour} solid aria-hidden />;
});
