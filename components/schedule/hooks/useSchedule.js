import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findGrass } from '../../../domain/catalog';
import { getGrowthPhase, getTypicalGrowth } from '../../../domain/schedule/growth';
import { getMonthOfDay } from '../../../domain/schedule/months';
import { groupByCategory, listMonthOccurrences } from '../../../domain/schedule/occurrences';
import { isUnknownWarmZoneGrass } from '../../../domain/schedule/substitutions';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';
import { useActiveTasks } from './useActiveTasks';
import { useRegeneratePlan } from './useRegeneratePlan';

export function useSchedule() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const profile = useProfile();
  const todayKey = useTodayKey();
  const tasks = useActiveTasks();
  const { confirmAction } = useOverlays();
  const regeneratePlan = useRegeneratePlan();
  const [isAdding, setIsAdding] = useState(false);
  const [openTaskId, setOpenTaskId] = useState(null);

  const month = params?.month ?? getMonthOfDay(todayKey);
  const occurrences = listMonthOccurrences(tasks, month, todayKey);

  async function confirmRegeneration() {
    const isConfirmed = await confirmAction({
      title: t('schedule.regenerate.action'),
      message: t('schedule.regenerate.detail'),
      confirmLabel: t('schedule.regenerate.action'),
      variant: 'primary',
    });
    if (isConfirmed) regeneratePlan();
  }

  return {
    month,
    groups: groupByCategory(occurrences),
    summary: {
      growth: getTypicalGrowth(profile),
      phase: getGrowthPhase(profile, month),
      completedCount: occurrences.filter(({ status }) => status === 'completed').length,
      taskCount: occurrences.length,
    },
    isGrassUnknown: !findGrass(profile.grassType),
    areTreatmentsOmitted: isUnknownWarmZoneGrass(profile),
    isAdding,
    openOccurrence: occurrences.find(({ task }) => task.id === openTaskId),
    onSelectMonth: (selectedMonth) => navigation.setParams({ month: selectedMonth }),
    onAdd: () => setIsAdding(true),
    onCloseForm: () => setIsAdding(false),
    onOpenTask: setOpenTaskId,
    onCloseTask: () => setOpenTaskId(null),
    onRegenerate: confirmRegeneration,
    onScanGrass: () => navigation.navigate('ScanPicker'),
  };
}
