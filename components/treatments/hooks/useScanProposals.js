import { useTranslation } from 'react-i18next';

import { createTask, isHerbicideTreatment } from '../../../domain/schedule/task';
import { useScanAdvice } from '../../scan/hooks/useScanAdvice';
import { useScanTitle } from '../../scan/hooks/useScanTitle';
import { useNow } from '../../shared/hooks/useEnvironment';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useProfile } from '../../shared/hooks/useProfile';
import { useScanSteps } from './useScanSteps';

function getAmendmentText({ amendment, applicationNumber }, { t, formatters, areaM2 }) {
  const { productId, nutrient, applicationCount, applicationGramsPerM2 } = amendment;
  const name = t(`soil.products.${productId}`);
  const part = {
    number: formatters.formatNumber(applicationNumber),
    total: formatters.formatNumber(applicationCount),
  };
  return {
    title: t(applicationCount > 1 ? 'treatments.titles.applyPart' : 'treatments.titles.apply', {
      name,
      ...part,
    }),
    paragraphs: [
      t('treatments.amountNotes', {
        mass: formatters.formatMass(applicationGramsPerM2 * areaM2),
        rate: formatters.formatRate(applicationGramsPerM2),
      }),
      t(nutrient ? 'treatments.nutrientNotes' : `soil.tips.${productId}`),
    ],
  };
}

const STEP_TEXT_GETTERS = {
  removeWeed: (_step, { t, name, result }) => ({
    title: t('treatments.titles.removeWeed', { name }),
    paragraphs: [result.manual],
  }),
  sprayWeed: (_step, { t, name, result }) => ({
    title: t('treatments.titles.sprayWeed', { name }),
    paragraphs: [result.postEmergent],
  }),
  preventWeed: (_step, { t, name, result }) => ({
    title: t('treatments.titles.preventWeed', { name }),
    paragraphs: [result.prevention],
  }),
  treatIssue({ issueIndex }, { t, result }) {
    const { label, urgent, treatment } = result.issues[issueIndex];
    return {
      title: t('treatments.titles.treatIssue', { name: label }),
      paragraphs: [...urgent, treatment],
    };
  },
  followUp: (_step, { t, name }) => ({
    title: t('treatments.titles.followUp', { name }),
    paragraphs: [t('treatments.followUpNotes')],
  }),
  applyPrinted: ({ amendment }, { t }) => ({
    title: t('treatments.titles.apply', { name: amendment.product }),
    paragraphs: [amendment.rate, amendment.timing],
  }),
  applyAmendment: getAmendmentText,
};

/** Returns the tasks that follow from `scan`, worded in the user's language and units. */
export function useScanProposals(scan) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { areaValue } = useProfile();
  const now = useNow();
  const getScanTitle = useScanTitle();
  const { result, isHerbicideAdvice } = useScanAdvice(scan);
  const context = { t, formatters, areaM2: areaValue, name: getScanTitle(scan), result };

  return useScanSteps(scan).map((step) => {
    const { title, paragraphs } = STEP_TEXT_GETTERS[step.kind](step, context);
    const notes = paragraphs.filter(Boolean);
    return createTask({
      ...step.fields,
      id: `${scan.id}:${step.key}`,
      source: 'scan',
      scanId: scan.id,
      title,
      notes: notes.join('\n'),
      advisesHerbicide:
        isHerbicideTreatment(step.fields.treatment) || [title, ...notes].some(isHerbicideAdvice),
      reminder: true,
      createdAt: now.toISOString(),
    });
  });
}
