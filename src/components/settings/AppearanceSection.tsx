import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSetting';
import { THEME_MODES } from '../../types/settings';
import { NavigationRow } from '../ui/ListRow';
import { SectionCard } from '../ui/SectionCard';
import { AccentPicker } from './AccentPicker';
import { SegmentedRow } from './SegmentedRow';

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const { pushScreen } = useAppNavigation();
  const [theme, setTheme] = useSetting('theme');
  const [layout] = useSetting('postLayout');
  return (
    <SectionCard title={t('settings.appearance')}>
      <AccentPicker />
      <SegmentedRow
        icon="theme-light-dark"
        label={t('settings.theme')}
        values={THEME_MODES}
        selectedValue={theme}
        getLabel={(mode) => t(`settings.themes.${mode}`)}
        onSelect={setTheme}
      />
      <NavigationRow
        icon="format-size"
        label={t('display.title')}
        value={t(`display.layouts.${layout}`)}
        onPress={() => pushScreen('Display')}
      />
    </SectionCard>
  );
}
