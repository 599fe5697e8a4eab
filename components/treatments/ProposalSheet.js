import { useTranslation } from 'react-i18next';

import { Banner, Sheet } from '../ui';
import { useProposalSelection } from './hooks/useProposalSelection';
import { AcceptButton } from './ui/AcceptButton';
import { ProposalList } from './ui/ProposalList';

export function ProposalSheet({ title, proposals, replacedIds, onAccept, onClose }) {
  const { t } = useTranslation();
  const { items, selectedTasks, toggleProposal } = useProposalSelection(proposals, replacedIds);

  return (
    <Sheet title={title} onClose={onClose}>
      {replacedIds.length > 0 && <Banner message={t('treatments.replaceHint')} />}
      <ProposalList items={items} onToggle={toggleProposal} />
      <AcceptButton tasks={selectedTasks} onAccept={onAccept} />
    </Sheet>
  );
}
