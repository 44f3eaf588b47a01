import { StyleSheet, View } from 'react-native';

import type { TaskEntry } from '../domain/report';
import { Badge } from './Badge';
import { TASK_LABELS } from './reportLabels';

export function TaskChips({ tasks }: { tasks: TaskEntry[] }) {
  return (
    <View style={styles.chips}>
      {tasks.map(({ id, type }) => (
        <Badge key={id} label={TASK_LABELS[type]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
