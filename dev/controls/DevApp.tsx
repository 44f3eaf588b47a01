import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { FIXED_COLORS } from '../../src/theme';
import type { DevControls } from './devControls';
import { DevPanel } from './DevPanel';

interface Props {
  services: Services;
  controls: DevControls;
  isOverlayHidden: boolean;
}

/** The app, with a tab in its right gutter that opens the dev controls. */
export function DevApp({ services, controls, isOverlayHidden }: Props) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={styles.root}>
      <App services={services} />
      {!isOverlayHidden && (
        <Pressable
          role="button"
          aria-label="Dev controls"
          hitSlop={12}
          onPress={() => setIsPanelOpen(true)}
          style={styles.tab}
        >
          <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
        </Pressable>
      )}
      {isPanelOpen && <DevPanel controls={controls} onClose={() => setIsPanelOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 18,
    paddingVertical: 10,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#1D5FA8',
  },
  tabLabel: { color: FIXED_COLORS.onDark, fontSize: 10, fontWeight: '700', textAlign: 'center' },
});
