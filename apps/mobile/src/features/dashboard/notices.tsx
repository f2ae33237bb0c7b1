import { useNavigate } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'

export function WaitingConflicts({ count }: { count: number }) {
  const navigation = useNavigate()
  if (count === 0) return null
  return (
    <Banner
      tone="warn"
      message={`${count === 1 ? '1 scan waits' : `${count} scans wait`} for your decision.`}
      action={
        <Button label="Review" onPress={() => navigation.navigate('Reports', { report: 'conflicts' })} />
      }
    />
  )
}

export function LostChanges({ since }: { since: string }) {
  const format = useFormat()
  return (
    <Banner
      tone="warn"
      message={`The server went back to its data of ${format.dateTime(since)}.`}
      detail="Scanners send their scans again. If you changed anything else after that, such as a status or a shift, check that it is there."
    />
  )
}

export function PassesOnOldKey() {
  const navigation = useNavigate()
  const { data: count } = useLocalQuery(['old-key'], ({ people }) => people.count({ status: 'old-key' }))
  if (!count) return null
  return (
    <Banner
      message={`${count === 1 ? '1 pass was' : `${count.toLocaleString()} passes were`} made with an earlier key.`}
      detail="They still work. Reprint them if a lost scanner or someone who left might copy them."
      action={
        <Button label="Show them" onPress={() => navigation.navigate('People', { status: 'old-key' })} />
      }
    />
  )
}
