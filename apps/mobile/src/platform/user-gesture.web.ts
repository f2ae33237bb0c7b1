/** The events during which Safari grants sound and wake locks. The start of a touch is not among them. */
const GESTURES = ['touchend', 'click', 'keydown']

/** Calls the listener within each tap, click and key press. Returns the way to stop. */
export function onUserGesture(listener: () => void): () => void {
  const listening = new AbortController()
  // Captured, since buttons and fields keep their events to themselves.
  for (const gesture of GESTURES)
    addEventListener(gesture, listener, { capture: true, signal: listening.signal })
  return () => listening.abort()
}
