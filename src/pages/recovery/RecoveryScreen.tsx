import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ShieldTickIcon, type Icon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';

interface Props {
  icon: Icon;
  title: string;
  message: string;
  dataNotice: { title: string; message: string };
  actions: ReactNode;
}

/** A full-screen failure: what happened, what it means for the saved data, and the next step. */
export function RecoveryScreen({ icon, title, message, dataNotice, actions }: Props) {
  const topInset = useSafeAreaInsets().top;
  return (
    <Screen header={<View style={{ height: topInset }} />} footer={actions}>
      <View role="alert" style={styles.explanation}>
        <IconTile icon={icon} tone="danger" size={84} />
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        <AppText tone="neutral" style={styles.message}>
          {message}
        </AppText>
      </View>
      <Banner tone="success" icon={ShieldTickIcon} {...dataNotice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 },
  title: { marginTop: 20, textAlign: 'center' },
  message: { marginTop: 8, maxWidth: 320, textAlign: 'center' },
});
