import { useEffect, useRef, useState, type CSSProperties } from 'react';
import type { CameraStatus, CodeCameraProps, OpenSettings } from './types';

export const openSettings: OpenSettings = null;

const READ_EVERY_MS = 150;
const LONGEST_SIDE = 960;

const meanings: Record<string, CameraStatus> = {
  NotAllowedError: 'denied',
  NotReadableError: 'failed',
  AbortError: 'failed',
};

const openCamera = async () =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });

function frameOf(video: HTMLVideoElement, canvas: HTMLCanvasElement) {
  const { videoWidth: width, videoHeight: height } = video;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || width === 0) return null;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  canvas.width = width * scale;
  canvas.height = height * scale;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** The back camera, filling its parent and reading QR codes. */
export function CodeCamera({ torch, onRead, onReport }: CodeCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [lamp, setLamp] = useState<MediaStreamTrack>();
  const latestOnRead = useRef(onRead);
  useEffect(() => {
    latestOnRead.current = onRead;
  });

  useEffect(() => {
    const canvas = document.createElement('canvas');
    const opening = openCamera();
    let closed = false;

    async function watch(stream: MediaStream) {
      const { default: decode } = await import('jsqr');
      if (closed || !video.current) return;
      video.current.srcObject = stream;
      const [track] = stream.getVideoTracks();
      const hasTorch = track && 'torch' in track.getSettings();
      track?.addEventListener('ended', () => onReport({ status: 'failed' }));
      if (hasTorch) setLamp(track);
      onReport({ status: 'live', hasTorch });

      while (!closed && video.current) {
        const frame = frameOf(video.current, canvas);
        const code = frame && decode(frame.data, frame.width, frame.height);
        if (code?.data) latestOnRead.current(code.data);
        await new Promise(resume => setTimeout(resume, READ_EVERY_MS));
      }
    }

    opening.then(watch).catch(({ name }: Error) => {
      if (!closed) onReport({ status: meanings[name] ?? 'absent' });
    });
    return () => {
      closed = true;
      opening.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => {},
      );
    };
  }, [onReport]);

  useEffect(() => {
    lamp
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .catch(() => onReport({ status: 'live', hasTorch: false }));
  }, [lamp, onReport, torch]);

  return (
    <video ref={video} aria-hidden autoPlay muted playsInline style={filling} />
  );
}

const filling: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
