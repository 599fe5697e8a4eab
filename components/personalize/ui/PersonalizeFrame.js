import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../ui';

export function PersonalizeFrame({ onBack, ...screenProps }) {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('personalize.title')} onBack={onBack} />;

  return <Screen header={header} {...screenProps} />;
}
