import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../services/signaturePad';
import { FIXED_COLORS } from '../theme';

/** Removes the library's frame and buttons. A change to this string or to the pen reloads the pad. */
const WEB_STYLE = `
  html, body, .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: transparent; border: none; box-shadow: none;
  }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--footer, .m-signature-pad--body img { display: none; }
`;

export function DeviceSignaturePad({
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
  onChange,
}: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);

  function endStroke() {
    onStrokeEnd();
    canvasRef.current?.readSignature();
  }

  return (
    // The library reports no end for a cancelled touch.
    <View style={styles.fill} accessibilityLabel={accessibilityLabel} onTouchCancel={endStroke}>
      <SignatureCanvas
        ref={canvasRef}
        penColor={FIXED_COLORS.signatureInk}
        minWidth={1.2}
        maxWidth={3}
        minDistance={2}
        webStyle={WEB_STYLE}
        webviewContainerStyle={styles.transparent}
        // Keeps an Android ScrollView from intercepting a vertical stroke.
        nestedScrollEnabled
        onBegin={onStrokeStart}
        onEnd={endStroke}
        onOK={onChange}
        onEmpty={() => onChange(null)}
        // The pad is blank after the system restarts its web process.
        onLoadEnd={endStroke}
        webviewProps={{ onRenderProcessGone: () => canvasRef.current?.reinitialize() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  transparent: { backgroundColor: 'transparent' },
});
