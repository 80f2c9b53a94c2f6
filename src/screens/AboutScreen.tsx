import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../components/ui/AppMark';
import { AppText } from '../components/ui/AppText';
import { StackHeader } from '../components/ui/HeaderBar';
import { ListRow, NavigationRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScrollColumn } from '../components/ui/ScrollColumn';
import { SectionCard } from '../components/ui/SectionCard';
import { RATINGS_LICENCE_URL, RATINGS_SOURCE_URL } from '../constants/links';
import { useServices } from '../contexts/ServicesContext';
import { useOpenLink } from '../hooks/useOpenLink';
import { spacing } from '../styles/tokens';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { configuration } = useServices();
  const openLink = useOpenLink();

  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScrollColumn>
        <View style={styles.identity}>
          <AppMark size={72} />
          <AppText variant="screenTitle" style={styles.name}>
            {t('app.name')}
          </AppText>
          <AppText color="secondaryText">{t('app.tagline')}</AppText>
          <AppText variant="metadata" color="secondaryText">
            {t('about.version', { version: configuration.appVersion })}
          </AppText>
        </View>
        <SectionCard>
          <ListRow
            icon="information-outline"
            label={t('about.unofficialTitle')}
            description={t('about.unofficialMessage')}
          />
          <ListRow
            icon="shield-lock-outline"
            label={t('about.privacyTitle')}
            description={t('about.privacyMessage')}
          />
        </SectionCard>
        <SectionCard title={t('about.credits')}>
          <ListRow
            icon="shield-check-outline"
            label={t('about.ratingsTitle')}
            description={t('about.ratingsMessage')}
          />
          <NavigationRow
            icon="wikipedia"
            label={t('ratings.openSource')}
            onPress={() => openLink(RATINGS_SOURCE_URL)}
          />
          <NavigationRow
            icon="creative-commons"
            label={t('about.ratingsLicence')}
            onPress={() => openLink(RATINGS_LICENCE_URL)}
          />
          <ListRow
            icon="format-font"
            label={t('about.fontsTitle')}
            description={t('about.fontsMessage')}
          />
        </SectionCard>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  name: { marginTop: spacing.md },
});
