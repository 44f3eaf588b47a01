import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatDateTime } from '../../components/format';
import { MediaImage } from '../../components/media/MediaImage';
import { joinDetails } from '../../components/reportLabels';
import { getSignatureKey, type Signature } from '../../domain/report';
import { FIXED_COLORS, LIGHT_PALETTE, RADIUS, usePalette } from '../../theme';

const ROLE_LABELS = { employee: 'Technician', customer: 'Customer' };

export function SignatureCard({ signature }: { signature: Signature }) {
  const borderColor = usePalette().divider;
  const roleLabel = ROLE_LABELS[signature.role];
  return (
    <Card>
      <View style={[styles.paper, { borderColor }]}>
        <MediaImage
          mediaKey={getSignatureKey(signature)}
          accessibilityLabel={`${roleLabel}'s signature`}
          contentFit="contain"
          placeholderColor={LIGHT_PALETTE.secondaryText}
        />
      </View>
      <View>
        <AppText variant="strong">{signature.signerName}</AppText>
        <AppText variant="caption">
          {joinDetails(roleLabel, formatDateTime(signature.signedAt))}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 96,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.signaturePaper,
    overflow: 'hidden',
  },
});
