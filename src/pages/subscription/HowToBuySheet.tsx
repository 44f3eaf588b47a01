import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CloudChangeIcon, ReceiptItemIcon, SmsIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { openLink } from '../../components/openLink';
import { Sheet } from '../../components/Sheet';
import { createCallUrl, createMailUrl } from '../../domain/contactLinks';
import { useCurrentUser } from '../../redux/hooks';

interface Props {
  contact: string | null;
  onClose: () => void;
}

/** Returns a link when the whole of `contact` is a web address, an email address or a phone number. */
function getContactUrl(contact: string): string | null {
  if (/^https:\/\/\S+$/.test(contact)) return contact;
  if (/^[\w.+-]+@[\w.-]+$/.test(contact)) return createMailUrl(contact);
  if (/^\+?[\d ()-]{6,}$/.test(contact)) return createCallUrl(contact);
  return null;
}

export function HowToBuySheet({ contact, onClose }: Props) {
  const { orgName } = useCurrentUser();
  const contactUrl = contact && getContactUrl(contact);
  return (
    <Sheet title="Buy from your provider" onClose={onClose}>
      <AppText tone="neutral">
        {"Vendseal Cloud isn't sold inside the app, so you haven't been charged."}
      </AppText>
      <RowCard>
        <ListRow
          leading={<IconTile icon={SmsIcon} />}
          title="1. Get in touch"
          subtitle={contact ?? 'Ask whoever runs your Vendseal server'}
        />
        <ListRow
          leading={<IconTile icon={ReceiptItemIcon} />}
          title="2. Order the subscription"
          subtitle={`For ${orgName}`}
        />
        <ListRow
          leading={<IconTile icon={CloudChangeIcon} />}
          title="3. Sync starts by itself"
          subtitle="On every phone of your team"
        />
      </RowCard>
      {contactUrl ? (
        <Button label="Contact provider" onPress={() => openLink(contactUrl)} />
      ) : (
        <Button variant="secondary" label="Got it" onPress={onClose} />
      )}
    </Sheet>
  );
}
