import { useEffect, useRef } from 'react';

import { createFakeCamera } from '../fakes/fakeCamera';
import { drawVendingMachine, LABEL_VIEWPOINT, PHOTO_VIEWPOINTS } from './vendingMachineScene';

const PHOTO_SIZE = { width: 1200, height: 1600 };

let photoCount = 0;

function getPhotoViewpoint(index: number) {
  return PHOTO_VIEWPOINTS[index % PHOTO_VIEWPOINTS.length] ?? LABEL_VIEWPOINT;
}

function Preview({ subject, isTorchOn }: { subject: 'label' | 'machine'; isTorchOn: boolean }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const viewpoint = subject === 'label' ? LABEL_VIEWPOINT : getPhotoViewpoint(photoCount);
    if (canvasRef.current) drawVendingMachine(canvasRef.current, viewpoint);
  });
  return (
    <canvas
      ref={canvasRef}
      {...PHOTO_SIZE}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.3)' : undefined,
      }}
    />
  );
}

async function createPhoto(): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
  const viewpoint = getPhotoViewpoint(photoCount++);
  // The random rotation gives every photo its own hash.
  drawVendingMachine(canvas, { ...viewpoint, rotation: viewpoint.rotation + Math.random() * 0.02 });
  return canvas.toDataURL('image/jpeg', 0.8);
}

export const browserCamera = createFakeCamera({ Preview, createPhoto });
