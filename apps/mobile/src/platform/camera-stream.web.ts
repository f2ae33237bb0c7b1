import { NotPossible } from '@gym/client/errors'
import { pause } from '@gym/client/queue'
import { transfer, wrap } from 'comlink'
import type { DecoderWorker } from './worker-contracts'

/** At most 15 frames a second: quick to react, and light enough to run all day. */
const FRAME_MILLISECONDS = 66
/** Taking a frame holds up the page, which after a code has a verdict to draw. */
const AFTER_CODE_MILLISECONDS = 100

export function openStream(facing: 'front' | 'back'): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: facing === 'front' ? 'user' : 'environment', width: 1280, height: 720 },
  })
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

export function setTorch(stream: MediaStream, torch: boolean): void {
  for (const track of stream.getVideoTracks()) {
    if (!('torch' in track.getCapabilities())) continue
    void track.applyConstraints({
      ...track.getConstraints(),
      advanced: [{ torch } as MediaTrackConstraintSet],
    })
  }
}

export async function takePicture(video: HTMLVideoElement): Promise<string> {
  if (video.videoWidth === 0) throw new NotPossible('The camera has no picture yet. Try again.')
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
  canvas.getContext('2d')?.drawImage(video, 0, 0)
  return URL.createObjectURL(await canvas.convertToBlob())
}

/** Reports every code in the video's frames until the signal aborts. */
export async function readCodes(
  video: HTMLVideoElement,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const worker = new Worker(launch.decoderUrl, { type: 'module' })
  signal.addEventListener('abort', () => worker.terminate())
  const decoder = wrap<DecoderWorker>(worker)
  // A worker that fails to load would leave every frame unanswered.
  const failure = new Promise((_, reject) => (worker.onerror = reject))
  await Promise.race([readFrames(video, decoder, onCode, signal), failure])
}

async function readFrames(
  video: HTMLVideoElement,
  decoder: DecoderWorker,
  onCode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const nextFrame = pause(FRAME_MILLISECONDS)
    // This fails until the stream has its first picture, even when the video says that it is ready.
    const frame = await createImageBitmap(video).catch(() => null)
    if (frame) {
      const codes = await decoder.decode(transfer(frame, [frame]))
      if (!signal.aborted) codes.forEach((code) => onCode(code))
      if (codes.length > 0) await pause(AFTER_CODE_MILLISECONDS)
    }
    await nextFrame
  }
}
