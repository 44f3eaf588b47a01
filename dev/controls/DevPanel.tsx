import { useReducer, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { FIXED_COLORS, GUTTER, RADIUS, usePalette } from '../../src/theme';
import { ChoiceRow } from './ChoiceRow';
import type { DevControls } from './devControls';

const TEST_LOGINS = {
  'owner@example.com': 'owner@example.com',
  'admin@example.com': 'admin@example.com',
  'technician@example.com': 'technician@example.com',
};
const SUBSCRIPTION_STATES = { Active: 'active', Expiring: 'expiring', Expired: 'expired' } as const;
const OUTCOMES = {
  Default: null,
  Success: 'success',
  Cancelled: 'cancelled',
  Failed: 'failed',
  Pending: 'pending',
  'Nothing to restore': 'nothingToRestore',
  Unavailable: 'unavailable',
} as const;
const DELAYS_MS = { None: 0, '2 s': 2000, '10 s': 10_000 };
const PERMISSIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;
const QR_PAYLOADS = {
  'VM-0142': 'VM-0142',
  'VM-0077': 'VM-0077',
  Unregistered: 'VM-9001',
  Invalid: 'https://example.com/menu',
};

interface Props {
  controls: DevControls;
  onClose: () => void;
}

export function DevPanel({ controls: { store, getLastCode, camera, network }, onClose }: Props) {
  const backgroundColor = usePalette().background;
  const [message, setMessage] = useState<string | null>(null);
  // The stand-ins are mutable objects outside React.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function assignSettings<Settings extends object>(target: Settings, changes: Partial<Settings>) {
    Object.assign(target, changes);
    rerender();
  }

  function showResult(result: Promise<string>) {
    result.then(setMessage, (error: Error) => setMessage(error.message));
  }

  return (
    <View style={styles.overlay}>
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <ScrollView
        style={[styles.panel, { backgroundColor }]}
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading">Dev controls</AppText>
        {!!message && <Banner tone="info" title={message} />}
        <ChoiceRow
          title="Last sign-in code"
          choices={TEST_LOGINS}
          onChoose={(email) => showResult(getLastCode(email).then((code) => `Code: ${code}`))}
        />
        <ChoiceRow
          title="Set subscription"
          choices={SUBSCRIPTION_STATES}
          onChoose={(state) => showResult(store.setState(state).then(() => `Now ${state}`))}
        />
        <ChoiceRow
          title="Next purchase or restore"
          choices={OUTCOMES}
          selectedValue={store.settings.nextOutcome}
          onChoose={(nextOutcome) => assignSettings(store.settings, { nextOutcome })}
        />
        <ChoiceRow
          title="Store delay"
          choices={DELAYS_MS}
          selectedValue={store.settings.delayMs}
          onChoose={(delayMs) => assignSettings(store.settings, { delayMs })}
        />
        {network && (
          <ChoiceRow
            title="Network"
            choices={{ Online: false, Offline: true }}
            selectedValue={network.isOffline()}
            onChoose={(isOffline) => {
              network.setOffline(isOffline);
              rerender();
            }}
          />
        )}
        {camera && (
          <>
            <ChoiceRow
              title="Camera permission"
              choices={PERMISSIONS}
              selectedValue={camera.state.permission}
              onChoose={(permission) => {
                const promptResult = permission === 'denied' ? 'denied' : 'granted';
                assignSettings(camera.state, { permission, promptResult });
              }}
            />
            <ChoiceRow
              title="Show a QR code to the open scanner"
              choices={QR_PAYLOADS}
              onChoose={(payload) => {
                camera.scan(payload);
                onClose();
              }}
            />
          </>
        )}
        <Button variant="secondary" label="Close" onPress={onClose} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 56,
    backgroundColor: FIXED_COLORS.scrim,
  },
  panel: { flexGrow: 0, borderRadius: RADIUS.card },
  content: { gap: 14, padding: GUTTER },
});
