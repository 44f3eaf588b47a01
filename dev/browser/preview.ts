import type { Services } from '../../src/services';
import { addDiskFault } from '../fakes/fullDisk';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createBrowserNetwork } from './browserNetwork';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { browserTokenStore } from './browserTokenStore';

/** Replaces the services that a browser lacks. Browser tests set the two `localStorage` keys. */
export function setUpBrowserPreview(deviceServices: Services) {
  const apiUrl = localStorage.getItem('vendseal.dev.apiUrl') ?? deviceServices.apiUrl;
  const network = createBrowserNetwork(apiUrl);
  const services: Services = {
    ...deviceServices,
    apiUrl,
    camera: browserCamera,
    DatePicker: BrowserDatePicker,
    SignaturePad: BrowserSignaturePad,
    files: browserFiles,
    network,
    sqlite: addDiskFault(deviceServices.sqlite, () => browserFiles.state.isDiskFull),
    tokenStore: browserTokenStore,
  };
  return {
    services,
    controls: { camera: browserCamera, files: browserFiles, network },
    isOverlayHidden: localStorage.getItem('vendseal.dev.hideControls') !== null,
  };
}
