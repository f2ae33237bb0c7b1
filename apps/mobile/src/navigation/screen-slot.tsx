import { Suspense, type ReactNode } from 'react'
import { Loading } from '../ui/loading'
import { ScreenFrameContext, type ScreenFrame } from '../ui/screen-frame'

export function ScreenSlot({ children, ...frame }: ScreenFrame & { children: ReactNode }) {
  return (
    <ScreenFrameContext value={frame}>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </ScreenFrameContext>
  )
}
