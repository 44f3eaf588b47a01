import type { FakeCamera } from '../fakes/fakeCamera';
import type { FakeNetwork } from '../fakes/fakeNetwork';
import type { FakeStore } from '../subscription/fakeStore';

/** A phone uses its real camera and network, so only the browser preview has those two. */
export interface DevControls {
  store: FakeStore;
  getLastCode(email: string): Promise<string>;
  camera?: FakeCamera;
  network?: FakeNetwork;
}
