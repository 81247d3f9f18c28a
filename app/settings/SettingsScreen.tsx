import { useValue } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SheetGuide } from '@/app/guide/SheetGuide';
import type { ScreenProps } from '@/app/navigation/routes';
import { Card, RowCard } from '@/components/Card';
import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { ListRow } from '@/components/ListRow';
import { CONTENT_COLUMN_STYLE, Screen } from '@/components/Screen';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { SwatchPicker } from '@/components/SwatchPicker';
import { SwitchRow } from '@/components/SwitchRow';
import { TitleBar } from '@/components/TitleBar';
import { TitledSection } from '@/components/TitledSection';
import { SPACING } from '@/constants/tokens';
import { useStores } from '@/state/contexts';
import type { Settings } from '@/state/settingsStore';

import { PrivacyStatement } from './PrivacyStatement';
import { getRowHeightLabel, RowHeightPicker } from './RowHeightPicker';

const APPEARANCE_OPTIONS: readonly Option<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { overlayStore, settingsStore } = useStores();
  const { settings$, updateSettings } = settingsStore;
  const settings = useValue(settings$.get);
  const bottomPadding = useBottomPadding();
  const openBackup = (): void => navigation.navigate('Export');
  return (
    <Screen>
      <TitleBar title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}>
        <TitledSection title="Appearance">
          <Card style={styles.appearanceCard}>
            <SegmentedControl
              label="Theme"
              options={APPEARANCE_OPTIONS}
              value={settings.appearance}
              onChange={(appearance) => updateSettings({ appearance })}
            />
            <SwatchPicker
              label="Accent colour"
              value={settings.accent}
              onChange={(accent) => updateSettings({ accent })}
            />
          </Card>
        </TitledSection>
        <TitledSection title="Sheet">
          <RowCard>
            <ListRow
              icon="bars"
              title="Row height"
              value={getRowHeightLabel(settings.rowHeight)}
              hasChevron
              onPress={() => overlayStore.openOverlay(<RowHeightPicker />)}
            />
            <SwitchRow
              icon="wave-square"
              title="Feel beats while playing"
              value={settings.isBeatHapticsEnabled}
              onChange={(isBeatHapticsEnabled) => updateSettings({ isBeatHapticsEnabled })}
            />
          </RowCard>
        </TitledSection>
        <TitledSection title="Holdline">
          <RowCard>
            <ListRow
              icon="box-archive"
              title="Back up all projects"
              hasChevron
              onPress={openBackup}
            />
            <ListRow
              icon="book-open"
              title="How to use the sheet"
              hasChevron
              onPress={() => overlayStore.openOverlay(<SheetGuide />)}
            />
            <ListRow
              icon="shield-halved"
              title="Privacy"
              subtitle="No account, no network, no tracking"
              hasChevron
              onPress={() => overlayStore.openOverlay(<PrivacyStatement onBackUp={openBackup} />)}
            />
            <ListRow
              icon="scale-balanced"
              title="Open-source licences"
              hasChevron
              onPress={() => navigation.navigate('Licences')}
            />
          </RowCard>
        </TitledSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN_STYLE, gap: SPACING.md },
  appearanceCard: { gap: SPACING.md },
});
