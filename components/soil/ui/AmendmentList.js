import { useTranslation } from 'react-i18next';

import { CardList, ListRow, Row, Tag } from '../../ui';
import { AmendmentRow } from './AmendmentRow';

function PrintedRow({ amendment: { product, rate, timing } }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="file-document-outline"
      tone="info"
      title={product}
      subtitle={[rate, timing].filter(Boolean).join(' · ')}
      isTopAligned
    >
      <Row>
        <Tag tone="info" label={t('soil.amendments.fromReport')} />
      </Row>
    </ListRow>
  );
}

function NoAmendmentsRow({ hasRatedValue }) {
  const { t } = useTranslation();

  return hasRatedValue ? (
    <ListRow
      icon="check"
      title={t('soil.amendments.none')}
      subtitle={t('soil.amendments.noneDetail')}
    />
  ) : (
    <ListRow
      icon="help"
      tone="neutral"
      title={t('soil.amendments.unknown')}
      subtitle={t('soil.amendments.unknownDetail')}
    />
  );
}

/** `firstSteps` holds the first step of each amendment. */
export function AmendmentList({ firstSteps, hasRatedValue, areaM2, onCalculate }) {
  return (
    <CardList>
      {firstSteps.length === 0 && <NoAmendmentsRow hasRatedValue={hasRatedValue} />}
      {firstSteps.map(({ key, kind, amendment, fields }) =>
        kind === 'applyPrinted' ? (
          <PrintedRow key={key} amendment={amendment} />
        ) : (
          <AmendmentRow
            key={key}
            amendment={amendment}
            firstDay={fields.dueDate}
            areaM2={areaM2}
            onCalculate={onCalculate}
          />
        ),
      )}
    </CardList>
  );
}
