import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/hooks/useFormatters';
import { Card, CardList, ListRow, SectionHeader } from '../../../ui';
import { GrassTypeAction } from '../../GrassTypeAction';
import { AdviceList } from './AdviceList';

export function GrassSection({ result }) {
  const { t } = useTranslation();
  const { formatHeightRange, formatPercent } = useFormatters();
  const { mowHeightMinMm, mowHeightMaxMm } = result;

  return (
    <>
      <CardList>
        {mowHeightMinMm !== null && (
          <ListRow
            icon="mower"
            title={formatHeightRange({ min: mowHeightMinMm, max: mowHeightMaxMm })}
            subtitle={t('result.grass.mowHeight')}
          />
        )}
        <ListRow
          icon="heart-pulse"
          tone="premium"
          title={result.healthLabel}
          subtitle={t('result.grass.health')}
        />
        <ListRow
          icon="grass"
          tone="info"
          title={formatPercent(result.coveragePct / 100)}
          subtitle={t('result.grass.cover')}
        />
      </CardList>
      <GrassTypeAction speciesId={result.speciesId} />
      <SectionHeader title={t('result.grass.tips')} />
      <Card>
        <AdviceList texts={result.tips} />
      </Card>
    </>
  );
}
