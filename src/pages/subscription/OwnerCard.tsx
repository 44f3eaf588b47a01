import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { SmsIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { openLink } from '../../components/openLink';
import { SectionHeader } from '../../components/SectionHeader';
import { createMailUrl } from '../../domain/contactLinks';
import type { Entitlement, SubscriptionStatus } from '../../domain/entitlement';
import { usePalette } from '../../theme';

interface Props {
  entitlement: Entitlement;
  status: SubscriptionStatus;
}

/** Tells a user who cannot buy whom to ask. */
export function OwnerCard({ entitlement: { ownerName, ownerEmail }, status }: Props) {
  const accentColor = usePalette().tones.accent.foreground;
  const request = status === 'neverSubscribed' ? 'subscribe' : 'renew';
  return (
    <>
      <SectionHeader
        title={status === 'active' ? 'Managed by the owner' : `Ask the owner to ${request}`}
      />
      <RowCard>
        <ListRow
          leading={<Avatar name={ownerName} />}
          title={ownerName}
          subtitle={ownerEmail}
          trailing={<SmsIcon size={22} color={accentColor} />}
          onPress={() => openLink(createMailUrl(ownerEmail))}
        />
      </RowCard>
    </>
  );
}
