import { useImperativeHandle, useRef, type PointerEvent } from 'react';

import type { SignaturePadProps } from '@/platform/views';

import { getBase64 } from './fileStore';

const PEN_WIDTH = 3;

export function SignaturePad({ ref, ...props }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const hasStroke = useRef(false);

  function resetCanvas() {
    const canvas = canvasRef.current;
    const context = canvas?.getContext('2d');
    if (canvas && context) {
      canvas.width = canvas.clientWidth;
      canvas.height = canvas.clientHeight;
      context.fillStyle = props.backgroundColor;
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    hasStroke.current = false;
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>) {
    const canvas = event.currentTarget;
    if (!hasStroke.current) {
      resetCanvas();
    }
    canvas.setPointerCapture(event.pointerId);
    canvas.getContext('2d')?.beginPath();
    extendStroke(event);
  }

  function extendStroke({ currentTarget, nativeEvent }: PointerEvent<HTMLCanvasElement>) {
    const context = currentTarget.getContext('2d');
    if (context && nativeEvent.buttons > 0) {
      context.strokeStyle = props.penColor;
      context.lineWidth = PEN_WIDTH;
      context.lineCap = context.lineJoin = 'round';
      context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context.stroke();
      hasStroke.current = true;
    }
  }

  useImperativeHandle(ref, () => ({
    clear: resetCanvas,
    readPng: async () =>
      hasStroke.current && canvasRef.current ? getBase64(canvasRef.current.toDataURL()) : null,
  }));

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={props.accessibilityLabel}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        touchAction: 'none',
        background: props.backgroundColor,
      }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={props.onStrokeEnd}
    />
  );
}
