import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import {
  Chart2Icon,
  CloudChangeIcon,
  ReceiptItemIcon,
  ShieldTickIcon,
} from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { openLink } from '../../components/openLink';
import { SectionHeader } from '../../components/SectionHeader';
import type { Plan } from '../../domain/entitlement';

const PAID_FEATURES = [
  { icon: CloudChangeIcon, title: 'Continuous backup', subtitle: 'Reports, photos and signatures' },
  { icon: Chart2Icon, title: 'Office platform', subtitle: 'Filter, analyze, export and share' },
  { icon: ReceiptItemIcon, title: 'Ready for invoicing', subtitle: 'Filled goods per customer' },
];

export function PlanDetails({ plan }: { plan?: Plan }) {
  const links = [
    { label: 'Terms of use', url: plan?.termsUrl },
    { label: 'Privacy policy', url: plan?.privacyUrl },
  ];
  return (
    <>
      <SectionHeader title="With the subscription" />
      <RowCard>
        {PAID_FEATURES.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </RowCard>
      <RowCard>
        <ListRow
          leading={<IconTile icon={ShieldTickIcon} tone="success" />}
          title="Always free: scan, report, sign"
          subtitle="If the subscription ends, nothing is deleted"
        />
      </RowCard>
      <View style={styles.links}>
        {links.map(
          ({ label, url }) =>
            !!url && (
              <Button key={label} variant="link" label={label} onPress={() => openLink(url)} />
            ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 28 },
});
