import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';

import { deviceCamera } from './deviceCamera';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: jest.fn(),
}));
jest.mock('./compressPhoto', () => ({ compressPhoto: async (uri) => `${uri}.compressed` }));

const { ScannerView, PhotoView } = deviceCamera;
const getCameraView = () => screen.UNSAFE_getByType(CameraView);

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  useCameraPermissions.mockReturnValue([null, jest.fn(), async () => response]);
  const { result } = renderHook(deviceCamera.usePermissionActions);

  expect(await result.current.getPermission()).toBe(expectedPermission);
});

it('scans QR codes only', () => {
  render(<ScannerView isTorchOn={false} />);

  expect(getCameraView().props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

it('passes on the payload of a scanned code', () => {
  const onScan = jest.fn();
  render(<ScannerView isTorchOn={false} onScan={onScan} />);

  fireEvent(getCameraView(), 'barcodeScanned', { type: 'qr', data: 'VM-0142' });

  expect(onScan).toHaveBeenCalledWith('VM-0142');
});

it.each([
  ['scanner', ScannerView],
  ['photo', PhotoView],
])('reports a %s view that fails to mount', (_name, View) => {
  const onError = jest.fn();
  render(<View isTorchOn={false} onError={onError} />);

  fireEvent(getCameraView(), 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalled();
});

it('resolves to the compressed photo and deletes the original', async () => {
  const original = new File(Paths.cache, 'original.jpg');
  original.write('jpeg');
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: original.uri });
  const ref = createRef();
  render(<PhotoView ref={ref} isTorchOn={false} />);

  const uri = await ref.current.takePhoto();

  expect(uri).toBe(`${original.uri}.compressed`);
  expect(original.exists).toBe(false);
});

it('rejects when the camera returns no picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(undefined);
  const ref = createRef();
  render(<PhotoView ref={ref} isTorchOn={false} />);

  await expect(ref.current.takePhoto()).rejects.toThrow('no picture');
});
