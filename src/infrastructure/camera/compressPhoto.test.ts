import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createImage(uri, size) {
  return { ...size, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
}

function mockSourceImage(size) {
  const uprightImage = createImage('file:///upright.jpg', size);
  const resizedImage = createImage('file:///resized.jpg');
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(uprightImage).mockResolvedValueOnce(resizedImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, uprightImage, resizedImage };
}

it.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 1600 }],
  ['portrait', { width: 3024, height: 4032 }, { height: 1600 }],
])('limits the long edge of a %s photo to 1600 px', async (_name, size, expectedSize) => {
  const { context } = mockSourceImage(size);

  const uri = await compressPhoto('file:///source.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(uri).toBe('file:///resized.jpg');
});

it('re-encodes a small photo as JPEG without upscaling it', async () => {
  const { context, uprightImage } = mockSourceImage({ width: 1600, height: 1200 });

  await compressPhoto('file:///source.jpg');

  expect(context.resize).not.toHaveBeenCalled();
  expect(uprightImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the context and both images when saving fails', async () => {
  const { context, uprightImage, resizedImage } = mockSourceImage({ width: 4032, height: 3024 });
  resizedImage.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(compressPhoto('file:///source.jpg')).rejects.toThrow('No space left');

  expect(context.release).toHaveBeenCalled();
  expect(uprightImage.release).toHaveBeenCalled();
  expect(resizedImage.release).toHaveBeenCalled();
});
