import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** The right padding that keeps a card's first row clear of its More button. */
export const MORE_BUTTON_INSET = 32;

interface MenuCardProps extends PropsWithChildren {
  /** The record's name, which is part of both accessible names. */
  name: string;
  description: string;
  /** The distance from the top of the card to its More button. */
  moreButtonTop: number;
  onPress: () => void;
  onPressMore: () => void;
}

/** A pressable card with a More button. The two are siblings, so a screen reader reaches both. */
export function MenuCard({
  name,
  description,
  moreButtonTop,
  onPress,
  onPressMore,
  children,
}: MenuCardProps): ReactElement {
  return (
    <View>
      <Touchable aria-label={`${name}, ${description}`} onPress={onPress}>
        <Card>{children}</Card>
      </Touchable>
      <View style={[styles.moreButton, { top: moreButtonTop }]}>
        <IconButton
          label={`More for ${name}`}
          icon="ellipsis"
          variant="plain"
          onPress={onPressMore}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ moreButton: { position: 'absolute', right: 6 } });
