import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Refresh2Icon, Warning2Icon, type Icon } from './icons';
import { IconTile } from './IconTile';

interface Props {
  icon: Icon;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step, usually a link button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: Props) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={60} />
      <View style={styles.text}>
        <AppText variant="section" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText tone="neutral" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

export function LoadingState() {
  const color = usePalette().tones.accent.foreground;
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={color} style={styles.loading} />
  );
}

export function ReadErrorState({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon={Warning2Icon}
      tone="danger"
      title="Couldn't load this"
      message="Your work is still saved on this phone."
    >
      <Button variant="link" icon={Refresh2Icon} label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 28, gap: 14 },
  text: { gap: 4, alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
  loading: { paddingVertical: 64 },
});
