import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { AddIcon, SearchNormal1Icon, Warning2Icon } from '../../components/icons';
import { INVALID_MACHINE_CODE_MESSAGE } from '../../domain/machineCode';
import { useCurrentUser, useEntitlementState, useMayBeOutOfDate } from '../../redux/hooks';
import type { LookupFailure } from './useMachineLookup';

interface Props {
  failure: LookupFailure;
  onRegister: (code: string) => void;
}

export function LookupFailureBanner({ failure, onRegister }: Props) {
  const isAdmin = useCurrentUser().role === 'admin';
  const ownerName = useEntitlementState().entitlement?.ownerName;
  const mayBeOutOfDate = useMayBeOutOfDate();

  if (failure.kind !== 'unknown') {
    const isInvalid = failure.kind === 'invalid';
    return (
      <Banner
        tone="danger"
        icon={Warning2Icon}
        title={isInvalid ? INVALID_MACHINE_CODE_MESSAGE : "Couldn't look up this code"}
        message={
          isInvalid
            ? 'Codes have up to 64 letters, digits, hyphens or underscores.'
            : 'Type the code to try again.'
        }
      />
    );
  }

  const contact = ownerName ? `${ownerName} or another admin` : 'an admin';
  const advice = isAdmin
    ? 'Add its location and customer to start reporting.'
    : `Ask ${contact} to register this machine.`;
  return (
    <>
      <Banner
        tone="warning"
        icon={SearchNormal1Icon}
        title={`${failure.code} isn't registered`}
        message={mayBeOutOfDate ? `This phone may be out of date. ${advice}` : advice}
      />
      {isAdmin && (
        <Button label="Register machine" icon={AddIcon} onPress={() => onRegister(failure.code)} />
      )}
    </>
  );
}
