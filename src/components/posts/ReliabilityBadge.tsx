import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../contexts/SheetContext';
import type { SourceRating } from '../../types/sourceRating';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { RATING_APPEARANCES, ReliabilitySheet } from './ReliabilitySheet';

/** Extends the 22 pt badge to the minimum touch size. */
const HIT_SLOP = 11;

export function ReliabilityBadge({ sourceRating }: { sourceRating: SourceRating }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { rating } = sourceRating;
  return (
    <Touchable
      aria-label={t(`ratings.${rating}.title`)}
      feedback="fade"
      hitSlop={HIT_SLOP}
      onPress={() => openSheet(<ReliabilitySheet sourceRating={sourceRating} />)}
    >
      <Badge {...RATING_APPEARANCES[rating]} label={t(`ratings.${rating}.badge`)} />
    </Touchable>
  );
}
