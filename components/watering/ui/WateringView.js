import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { IconButton, Screen, ScreenHeader, useScreenContentStyle } from '../../ui';
import { SprinklerSheet } from '../SprinklerSheet';
import { TargetSheet } from '../TargetSheet';
import { CurrentWeek } from './CurrentWeek';
import { EarlierWeek } from './EarlierWeek';

export function WateringView({ watering, onChooseLocation }) {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('tabs.watering')}
          actions={
            <IconButton
              icon="tune-variant"
              label={t('watering.target.title')}
              onPress={() => setOpenSheet('target')}
            />
          }
        />
      }
    >
      <FlatList
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <CurrentWeek
            watering={watering}
            onTestSprinkler={() => setOpenSheet('sprinkler')}
            onChooseLocation={onChooseLocation}
          />
        }
        data={watering.otherWeeks}
        keyExtractor={(week) => week.startDay}
        renderItem={({ item }) => (
          <EarlierWeek week={item} todayKey={watering.todayKey} onDelete={watering.onDelete} />
        )}
        onEndReached={watering.onLoadOlder}
      />
      {openSheet === 'target' && <TargetSheet onClose={closeSheet} />}
      {openSheet === 'sprinkler' && <SprinklerSheet onClose={closeSheet} />}
    </Screen>
  );
}
