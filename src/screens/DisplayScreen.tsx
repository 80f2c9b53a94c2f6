import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostLayoutPreview } from '../components/settings/PostLayoutPreview';
import { SegmentedRow } from '../components/settings/SegmentedRow';
import { TextSizeStepper } from '../components/settings/TextSizeStepper';
import { StackHeader } from '../components/ui/HeaderBar';
import { Screen } from '../components/ui/Screen';
import { ScrollColumn } from '../components/ui/ScrollColumn';
import { SectionCard } from '../components/ui/SectionCard';
import { useSetting } from '../hooks/useSetting';
import { POST_LAYOUTS } from '../types/settings';

export function DisplayScreen(): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useSetting('postLayout');
  return (
    <Screen>
      <StackHeader title={t('display.title')} />
      <ScrollColumn>
        <SectionCard>
          <TextSizeStepper />
          <SegmentedRow
            icon="view-agenda-outline"
            label={t('display.layout')}
            values={POST_LAYOUTS}
            selectedValue={layout}
            getLabel={(value) => t(`display.layouts.${value}`)}
            onSelect={setLayout}
          />
        </SectionCard>
        <SectionCard title={t('display.preview')}>
          <PostLayoutPreview />
        </SectionCard>
      </ScrollColumn>
    </Screen>
  );
}
