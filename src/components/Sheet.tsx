import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BLOCK_GAP, FIXED_COLORS, GUTTER, usePalette } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { CloseCircleIcon } from './icons';
import { useBottomInset } from './useBottomInset';

interface Props {
  title: string;
  onClose: () => void;
  /** Gives the sheet its full height and leaves scrolling and padding to a `CardList` child. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, hasList = false, children }: Props) {
  const { background, divider } = usePalette();
  // In the dark scheme the sheet and the dimmed screen have the same color, so it needs an edge.
  const surface = { backgroundColor: background, boxShadow: `0 -1.5px 0 ${divider}` };
  const topInset = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  // The keyboard of an input behind the sheet would cover the sheet's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: topInset + 24 }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, hasList && styles.fullHeight, surface]}>
          <View style={styles.header}>
            <AppText
              variant="heading"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon={CloseCircleIcon} accessibilityLabel="Close" onPress={onClose} />
          </View>
          {hasList ? (
            // The sheet covers the tab bar, so its list needs no padding for it.
            <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom }]}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: FIXED_COLORS.scrim },
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
    paddingBottom: BLOCK_GAP,
  },
  title: { flex: 1 },
  content: { gap: BLOCK_GAP, paddingHorizontal: GUTTER },
});
