import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowCardItem } from '@/components/Card';
import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/constants/tokens';
import { useStores } from '@/state/contexts';

import { LICENCE_DATA } from './licences';
import { LicenceText } from './LicenceText';

export function LicencesScreen(): ReactElement {
  const { overlayStore } = useStores();
  const bottomPadding = useBottomPadding();
  const { entries } = LICENCE_DATA;
  return (
    <Screen>
      <TitleBar title="Open-source licences" />
      <ScreenList
        header={
          <AppText variant="body" style={styles.introduction}>
            Holdline is made with these fonts and libraries.
          </AppText>
        }
        items={entries}
        getKey={(_entry, index) => String(index)}
        estimatedItemHeight={60}
        bottomInset={bottomPadding}
        renderItem={(entry, index) => (
          <RowCardItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <ListRow
              title={entry.name}
              subtitle={entry.licenceId}
              hasChevron
              onPress={() => overlayStore.openOverlay(<LicenceText entry={entry} />)}
            />
          </RowCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: SPACING.lg } });
