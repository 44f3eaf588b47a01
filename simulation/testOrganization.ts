import { type Account, createDevServerClient } from '../dev/devServerClient';
import { assertConverged } from './invariants';
import { Phone } from './phone';

/** A new, empty organization on the server at `serverUrl`, for a test with a scripted fault. */
export async function createTestOrganization(serverUrl: string) {
  const client = createDevServerClient(serverUrl);
  const organization = await client.createOrganization({ data: 'empty' });
  const phones: Phone[] = [];
  const getSnapshot = () => client.getSnapshot(organization.orgId);

  return {
    ...organization,
    getSnapshot,
    async startPhone(account: Account): Promise<Phone> {
      const phone = await Phone.start(serverUrl, account);
      phones.push(phone);
      await phone.engine.syncNow();
      return phone;
    },
    /** Lets each phone's own timers sync it twice, then checks every invariant. */
    async assertConvergence(): Promise<void> {
      for (const phone of [...phones, ...phones]) await phone.runScheduledSync();
      await assertConverged(
        phones.map((phone) => phone.storage),
        await getSnapshot(),
      );
    },
    dispose: () => Promise.all(phones.map((phone) => phone.dispose())),
  };
}
