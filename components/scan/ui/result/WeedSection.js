import { useTranslation } from 'react-i18next';

import { CardList, ListRow } from '../../../ui';

const GUIDANCE_BLOCKS = [
  { field: 'manual', icon: 'hand-back-right-outline', tone: 'primary' },
  { field: 'postEmergent', icon: 'spray', tone: 'warning' },
  { field: 'preEmergent', icon: 'shield-outline', tone: 'info' },
  { field: 'prevention', icon: 'sprout-outline', tone: 'primary' },
];

export function WeedSection({ result }) {
  const { t } = useTranslation();

  return (
    <CardList>
      {GUIDANCE_BLOCKS.filter(({ field }) => result[field] !== null).map(
        ({ field, icon, tone }) => (
          <ListRow
            key={field}
            isTopAligned
            icon={icon}
            tone={tone}
            title={t(`result.weed.${field}`)}
            subtitle={result[field]}
          />
        ),
      )}
    </CardList>
  );
}
