import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterListRow, HideVisitedRow } from '../components/settings/FilterRows';
import { StackHeader } from '../components/ui/HeaderBar';
import { Screen } from '../components/ui/Screen';
import { ScrollColumn } from '../components/ui/ScrollColumn';
import { SectionCard } from '../components/ui/SectionCard';
import { MUTE_KINDS } from '../types/envelope';

/** Everything that can hide a post. */
export function FiltersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('filters.title')} />
      <ScrollColumn>
        <SectionCard>
          {MUTE_KINDS.map((kind) => (
            <FilterListRow key={kind} kind={kind} />
          ))}
          <HideVisitedRow />
        </SectionCard>
      </ScrollColumn>
    </Screen>
  );
}
