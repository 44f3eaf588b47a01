import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Calls `onBack` in place of the system's back action. `popTo` still leaves the screen. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : onBack(),
  );
}
