import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../styles/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useSheetDismissal } from './useSheetDismissal';

const FADE_DURATION_MS = 160;

export const IsInsideSheetContext = createContext(false);

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. `onClose` unmounts it.
 *
 * A sheet with unsaved input passes `confirmClose`, which resolves to whether it may close.
 * Its children render in a portal, outside the screen's navigation context.
 */
export function Sheet({ title, onClose, confirmClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const requestClose = useSheetDismissal({ onClose, confirmClose });
  useSheetRegistration();
  useAnnouncement(title);

  // The keyboard of the screen underneath would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Animated.View
        aria-modal
        role="dialog"
        aria-label={title}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={requestClose}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={requestClose} />
        <BottomSheet
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={!confirmClose}
          keyboardBlurBehavior="restore"
          maxDynamicContentSize={windowHeight - top - SPACING.md}
          topInset={top}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottom + SPACING.lg }]}>
              <View style={styles.header}>
                <Text role="heading" variant="section" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
              </View>
              <IsInsideSheetContext value>{children}</IsInsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <DoubleTapGuard />
      </Animated.View>
    </Portal>
  );
}

// The library's own background and handle carry accessibility labels in English.
function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    alignSelf: 'center',
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, paddingStart: SPACING.xs },
}));
