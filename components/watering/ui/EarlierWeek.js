import { useState } from 'react';

import { sumLoggedMm } from '../../../domain/watering/waterLog';
import { useFormatters } from '../../common/hooks/useFormatters';
import { CardList, Icon, ListRow, Row, Text } from '../../ui';
import { LogRow } from './LogRow';

export function EarlierWeek({ week: { startDay, endDay, logs }, todayKey, onDelete }) {
  const { formatDayRange, formatDepth } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const year = endDay.slice(0, 4);

  return (
    <CardList>
      <ListRow
        aria-expanded={isExpanded}
        title={formatDayRange(startDay, endDay)}
        subtitle={!todayKey.startsWith(year) && year}
        trailing={
          <Row>
            <Text variant="row" color="info">
              {formatDepth(sumLoggedMm(logs))}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
          </Row>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && logs.map((log) => <LogRow key={log.id} log={log} onDelete={onDelete} />)}
    </CardList>
  );
}
