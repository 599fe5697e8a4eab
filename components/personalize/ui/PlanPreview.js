import { useTranslation } from 'react-i18next';

import { Disclaimer } from '../../common/ui/Disclaimer';
import { useProposalSelection } from '../../treatments/hooks/useProposalSelection';
import { AcceptButton } from '../../treatments/ui/AcceptButton';
import { ProposalList } from '../../treatments/ui/ProposalList';
import { Button, EmptyState, SectionHeader } from '../../ui';
import { PersonalizeFrame } from './PersonalizeFrame';

export function PlanPreview({ proposals, onAccept, onEdit, onBack }) {
  const { t } = useTranslation();
  const { items, selectedTasks, toggleProposal } = useProposalSelection(proposals);

  if (proposals.length === 0) {
    return (
      <PersonalizeFrame onBack={onBack}>
        <EmptyState
          icon="calendar-check"
          title={t('personalize.nothingNew')}
          message={t('personalize.nothingNewDetail')}
        >
          <Button label={t('personalize.editNotes')} onPress={onEdit} />
        </EmptyState>
      </PersonalizeFrame>
    );
  }
  return (
    <PersonalizeFrame
      footer={<AcceptButton tasks={selectedTasks} onAccept={onAccept} />}
      onBack={onBack}
    >
      <SectionHeader title={t('personalize.preview')} />
      <ProposalList items={items} onToggle={toggleProposal} />
      <Button variant="text" label={t('personalize.editNotes')} onPress={onEdit} />
      <Disclaimer />
    </PersonalizeFrame>
  );
}
