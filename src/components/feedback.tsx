import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { GUTTER, RADIUS } from '../theme';
import { Banner } from './Banner';
import { TickCircleIcon, Warning2Icon } from './icons';

/** Keeps a toast below the header, whose buttons must stay visible. */
const TOAST_TOP_OFFSET = 68;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 = '', text2 }) => (
    <View style={styles.toast}>
      <Banner tone="success" icon={TickCircleIcon} title={text1} message={text2} />
    </View>
  ),
  error: ({ text1 = '', text2 }) => (
    <View style={styles.toast}>
      <Banner tone="danger" icon={Warning2Icon} title={text1} message={text2} />
    </View>
  ),
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOAST_TOP_OFFSET} />;
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function showSuccessToast(title: string, message?: string): void {
  playSuccessHaptic();
  Toast.show({ type: 'success', text1: title, text2: message, visibilityTime: 2500 });
}

export function showErrorToast(title: string, message?: string): void {
  playErrorHaptic();
  Toast.show({ type: 'error', text1: title, text2: message, visibilityTime: 6000 });
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.control,
    boxShadow: '0 8px 24px rgba(20, 17, 16, 0.22)',
  },
});
