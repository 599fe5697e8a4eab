import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../../stores/AppContext';
import { createStylesHook } from '../../../styles/theme';
import { Banner, PinnedNotice } from '../../ui';
import { useOnForeground } from '../hooks/useOnForeground';

/** Reports a failed write until it succeeds, and unreadable files until dismissed. */
export function StorageNotice({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasUnsavedChanges, unreadableNames, flushWrites, dismissUnreadableNames } =
    useAppStore('storage');
  const hasNotice = hasUnsavedChanges || unreadableNames.length > 0;

  useOnForeground(flushWrites);

  // A page of a list is named `<store>.<page number>`.
  const storeNames = new Set(unreadableNames.map((name) => name.split('.')[0]));
  const parts = [...storeNames]
    .map((name) => t(`storage.parts.${name}`))
    .join(t('common.listSeparator'));

  return (
    <View style={styles.container}>
      {hasNotice && (
        <View style={[styles.notices, { paddingTop: insets.top }]}>
          <PinnedNotice>
            {hasUnsavedChanges && (
              <Banner
                isAnnounced
                tone="danger"
                icon="content-save-alert-outline"
                message={t('storage.writeFailed')}
                actionLabel={t('common.retry')}
                onAction={flushWrites}
              />
            )}
            {unreadableNames.length > 0 && (
              <Banner
                isAnnounced
                tone="danger"
                icon="file-alert-outline"
                message={t('storage.unreadable', { parts })}
                actionLabel={t('common.close')}
                onAction={dismissUnreadableNames}
              />
            )}
          </PinnedNotice>
        </View>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  notices: { backgroundColor: colors.dangerTint },
}));
