import { View } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker';
import type { SignaturePadProps } from '../../src/services/signaturePad';
import { createFakeCamera } from './fakeCamera';
import { createMemoryFiles } from './memoryFiles';

/** Tests call its props with `fireEvent(pad, 'strokeStart')`, `'strokeEnd'` and `'change'`. */
function FakeSignaturePad({ accessibilityLabel }: SignaturePadProps) {
  return <View accessibilityLabel={accessibilityLabel} />;
}

/** Tests call its props with `fireEvent(picker, 'pick', '2027-08-31')` and `'dismiss'`. */
function FakeDatePicker({ title }: DatePickerProps) {
  return <View accessibilityLabel={`${title} picker`} />;
}

/** The camera, files, signature pad and date picker for screen tests. */
export function createFakeDevices() {
  const files = createMemoryFiles();
  let photoCount = 0;
  const camera = createFakeCamera({
    Preview: ({ isTorchOn }) => (
      <View accessibilityLabel={`Camera preview, torch ${isTorchOn ? 'on' : 'off'}`} />
    ),
    createPhoto: async () => files.createTemporaryFile(Uint8Array.of(0xff, 0xd8, photoCount++)),
  });
  return { camera, files, SignaturePad: FakeSignaturePad, DatePicker: FakeDatePicker };
}
