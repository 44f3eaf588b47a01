import { useRef, type PointerEvent } from 'react';

import type { SignaturePadProps } from '../../src/services/signaturePad';
import { FIXED_COLORS } from '../../src/theme';

const PIXEL_RATIO = 2;

type CanvasEvent = PointerEvent<HTMLCanvasElement>;

function getPoint({ nativeEvent }: CanvasEvent): [number, number] {
  return [nativeEvent.offsetX * PIXEL_RATIO, nativeEvent.offsetY * PIXEL_RATIO];
}

function createContext(canvas: HTMLCanvasElement) {
  canvas.width = canvas.clientWidth * PIXEL_RATIO;
  canvas.height = canvas.clientHeight * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.strokeStyle = FIXED_COLORS.signatureInk;
  context.lineWidth = 2.4 * PIXEL_RATIO;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

export function BrowserSignaturePad({
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
  onChange,
}: SignaturePadProps) {
  const contextRef = useRef<CanvasRenderingContext2D>(null);

  function extendStroke(event: CanvasEvent) {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    contextRef.current?.lineTo(...getPoint(event));
    contextRef.current?.stroke();
  }

  function startStroke(event: CanvasEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    contextRef.current ??= createContext(event.currentTarget);
    contextRef.current.beginPath();
    contextRef.current.moveTo(...getPoint(event));
    extendStroke(event);
    onStrokeStart();
  }

  function endStroke(event: CanvasEvent) {
    onStrokeEnd();
    onChange(event.currentTarget.toDataURL('image/png'));
  }

  return (
    <canvas
      aria-label={accessibilityLabel}
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={endStroke}
    />
  );
}
