import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { CameraProblemState } from '../../components/camera/CameraProblemState';
import { TorchButton } from '../../components/camera/TorchButton';
import { useCameraAccess } from '../../components/camera/useCameraAccess';
import { Card } from '../../components/Card';
import { ScanBarcodeIcon } from '../../components/icons';
import { OverlayHeader } from '../../components/OverlayHeader';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useBottomInset } from '../../components/useBottomInset';
import type { ScreenProps } from '../../routes/params';
import { useServices } from '../../services/ServicesContext';
import { BLOCK_GAP, FIXED_COLORS, GUTTER, usePalette } from '../../theme';
import { LookupFailureBanner } from './LookupFailureBanner';
import { ScanFrame } from './ScanFrame';
import { useMachineLookup } from './useMachineLookup';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { ScannerView } = useServices().camera;
  const backgroundColor = usePalette().card;
  const paddingBottom = useBottomInset();
  const isFocused = useIsFocused();
  const cameraAccess = useCameraAccess();
  const lookup = useMachineLookup((machineId) =>
    navigation.replace('MachineDetail', { machineId }),
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [typedCode, setTypedCode] = useState('');

  const submitCode = () => void lookup.lookUpCode(typedCode);
  const manualEntry = (
    <>
      <TextField
        label="Machine code"
        icon={ScanBarcodeIcon}
        placeholder="Type the code"
        value={typedCode}
        onChangeText={(text) => {
          setTypedCode(text);
          lookup.clearFailure();
        }}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
      />
      {lookup.failure && (
        <LookupFailureBanner
          failure={lookup.failure}
          onRegister={(qrCode) => navigation.replace('MachineForm', { qrCode })}
        />
      )}
      {typedCode !== '' && lookup.failure?.kind !== 'unknown' && (
        <Button label="Open machine" onPress={submitCode} />
      )}
    </>
  );

  if (cameraAccess.problem) {
    return (
      <Screen header={<ScreenHeader title="Find a machine" onBack={navigation.goBack} />}>
        <Card>{manualEntry}</Card>
        <CameraProblemState
          problem={cameraAccess.problem}
          purpose="scan QR codes"
          alternative="You can type the machine's code instead."
          onResolve={cameraAccess.resolveProblem}
        />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      {cameraAccess.canMount && isFocused && (
        <ScannerView
          isTorchOn={isTorchOn}
          onScan={lookup.lookUpScan}
          onError={cameraAccess.reportFailure}
        />
      )}
      <ScanFrame hasHint={!lookup.failure && typedCode === ''} />
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <OverlayHeader
          title="Scan a machine"
          onBack={navigation.goBack}
          trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, { backgroundColor }]}
          contentContainerStyle={[styles.panelContent, { paddingBottom }]}
        >
          {manualEntry}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.cameraBackground },
  overlay: { flex: 1, justifyContent: 'space-between' },
  panel: { flexGrow: 0, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  panelContent: { gap: BLOCK_GAP, padding: GUTTER },
});
