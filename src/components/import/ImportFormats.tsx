import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { ScrollColumn } from '../ui/ScrollColumn';
import { SectionCard } from '../ui/SectionCard';

const FORMATS = [
  { name: 'list', icon: 'format-list-bulleted' },
  { name: 'export', icon: 'swap-horizontal' },
  { name: 'backup', icon: 'backup-restore' },
] as const;

export function ImportFormats(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollColumn>
      <SectionCard title={t('import.formatsTitle')}>
        {FORMATS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`import.formats.${name}.title`)}
            description={t(`import.formats.${name}.message`)}
          />
        ))}
      </SectionCard>
    </ScrollColumn>
  );
}
