import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AppearanceSection } from '../components/settings/AppearanceSection';
import { FilterListRow } from '../components/settings/FilterRows';
import { ReadingSection } from '../components/settings/ReadingSection';
import { SyncSection } from '../components/settings/SyncSection';
import { TabHeader } from '../components/ui/HeaderBar';
import { NavigationRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScrollColumn } from '../components/ui/ScrollColumn';
import { SectionCard } from '../components/ui/SectionCard';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useClientIdSource } from '../hooks/useClientIdSource';
import { MUTE_KINDS } from '../types/envelope';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const clientIdSource = useClientIdSource();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScrollColumn ref={scrollRef}>
        <AppearanceSection />
        <ReadingSection />
        <SectionCard title={t('filters.title')}>
          {MUTE_KINDS.map((kind) => (
            <FilterListRow key={kind} kind={kind} />
          ))}
        </SectionCard>
        <SyncSection />
        <SectionCard title={t('about.section')}>
          <NavigationRow
            icon="key-outline"
            label={t('access.title')}
            value={t(`access.${clientIdSource}.value`)}
            onPress={() => pushScreen('RedditAccess')}
          />
          <NavigationRow
            icon="information-outline"
            label={t('about.title')}
            description={t('about.unofficialMessage')}
            onPress={() => pushScreen('About')}
          />
        </SectionCard>
      </ScrollColumn>
    </Screen>
  );
}
