import type { Device } from '@gym/client/device'
import { followPass, isMembersGym, type KeptPass } from '@gym/client/kept-pass'
import { createQueue } from '@gym/client/queue'
import { createCalendar } from '@gym/domain/calendar'
import { addDays, eachDay } from '@gym/domain/days'
import { statusOn } from '@gym/domain/person'
import { useEffect, useState } from 'react'
import {
  copyScreen,
  coverWith,
  onDrawn,
  PICTURE,
  removePicture,
  takePicture,
} from '../../browser/pass-picture'
import { storedSecrets } from '../../browser/secrets'
import { announceChange, handOverWhenHidden, onChangeElsewhere } from '../../browser/tabs'
import { readSecret } from '../../browser/vault'

const PASS = 'pass'
const PICTURE_DAYS = 60

/** The first moment, by the device's clock, at which today's picture would tell of the wrong standing. */
function pictureExpiry({ gym, household: [me], clockOffset }: KeptPass): number {
  const calendar = createCalendar(gym.timeZone)
  const from = calendar.dayOf(Date.now() + clockOffset)
  const to = addDays(from, PICTURE_DAYS)
  const changesOn = eachDay({ from, to }).find((day) => statusOn(me, day) !== statusOn(me, from))
  return calendar.instantOf(changesOn ?? to) - clockOffset
}

async function store(pass: KeptPass | null): Promise<void> {
  const text = pass && JSON.stringify(pass)
  const before = await readSecret(PASS)
  if (text === before) return
  // A first pass outdates no picture.
  if (before) removePicture()
  await storedSecrets.remove(PICTURE)
  await (text ? storedSecrets.set(PASS, text) : storedSecrets.remove(PASS))
  announceChange()
}

async function storePicture(pass: KeptPass): Promise<void> {
  const picture = takePicture(pictureExpiry(pass))
  if (picture && picture !== (await readSecret(PICTURE))) await storedSecrets.set(PICTURE, picture)
}

export function keepPass(device: Device): () => void {
  const inTurn = createQueue()
  let stopPicturing: (() => void) | undefined
  // The app works without either, and the next change tries again.
  const attempt = (job: () => Promise<void>): void => void inTurn(job).catch(() => {})

  handOverWhenHidden(() => {
    const { gym } = device.state.get()
    return gym !== null && !isMembersGym(gym)
  })
  const stopFollowing = followPass(device, (pass) => {
    stopPicturing?.()
    if (device.state.get().gym?.storage === 'temporary') return
    attempt(() => store(pass))
    if (pass) stopPicturing = onDrawn(() => attempt(() => storePicture(pass)))
  })
  return () => {
    stopFollowing()
    stopPicturing?.()
  }
}

export function useKeptPass(): KeptPass | null | undefined {
  const [pass, setPass] = useState<KeptPass | null>()
  useEffect(() => {
    const read = (): void =>
      void readSecret(PASS).then(
        (text) => setPass(JSON.parse(text ?? 'null') as KeptPass | null),
        () => setPass(null),
      )
    read()
    return onChangeElsewhere(read)
  }, [])
  return pass
}

export function replacePicture(): () => void {
  const stop = onDrawn(() => {
    // The screens load after the device. Until then there is neither the pass nor a failure with its button.
    if (!document.querySelector('#own-pass, [role=button]')) return
    stop()
    removePicture()
  })
  return stop
}

export function leavePicture(): void {
  const html = copyScreen()
  if (!html) return
  coverWith(html)
  replacePicture()
}
