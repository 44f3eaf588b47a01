import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card, RowCard } from '../../components/Card';
import { CallIcon, ReceiptItemIcon, SmsIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { openLink } from '../../components/openLink';
import { createCallUrl, createMailUrl } from '../../domain/contactLinks';
import type { Customer } from '../../domain/entities';

export function CustomerProfile({ customer }: { customer: Customer }) {
  const { name, contactName, phone, email, billingRef, notes } = customer;
  return (
    <>
      <RowCard>
        <View style={styles.identity}>
          <Avatar name={name} size={52} />
          <View style={styles.names}>
            <AppText variant="section">{name}</AppText>
            <AppText variant="caption">{contactName ?? 'No contact person'}</AppText>
          </View>
        </View>
        {!!phone && (
          <ListRow
            title={phone}
            subtitle="Call"
            leading={<IconTile icon={CallIcon} tone="success" />}
            onPress={() => openLink(createCallUrl(phone), "This device can't make calls")}
          />
        )}
        {!!email && (
          <ListRow
            title={email}
            subtitle="Send an email"
            leading={<IconTile icon={SmsIcon} tone="info" />}
            onPress={() => openLink(createMailUrl(email), 'No mail app is set up')}
          />
        )}
        {!!billingRef && (
          <ListRow
            title={billingRef}
            subtitle="Billing reference"
            leading={<IconTile icon={ReceiptItemIcon} tone="neutral" />}
          />
        )}
      </RowCard>
      {!!notes && (
        <Card style={styles.notes}>
          <AppText variant="label">Notes</AppText>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  names: { flex: 1, gap: 2 },
  notes: { gap: 6 },
});
