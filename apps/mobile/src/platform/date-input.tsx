import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { PickerBox } from '../ui/picker-box'
import { useTheme } from '../ui/theme'
import type { DateInputProps } from './date-input-props'

/** The phone's wall clock at that moment, as if it were UTC. */
const asUtc = (date: Date) => new Date(date.getTime() - date.getTimezoneOffset() * 60_000)

const modes = {
  // Days are picked in the phone's zone, in which Android reads the first and last day whatever it is told.
  date: {
    icon: Calendar,
    timeZoneName: undefined,
    now: () => new Date(),
    toDate: (day: string) => new Date(`${day}T12:00:00`),
    toValue: (date: Date) => asUtc(date).toISOString().slice(0, 10),
    toWords: (date: Date) => date.toLocaleDateString(undefined, { dateStyle: 'medium' }),
  },
  // Times are picked in UTC, where each exists once on every day.
  time: {
    icon: Clock,
    timeZoneName: 'UTC',
    now: () => asUtc(new Date()),
    toDate: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    toValue: (date: Date) => date.toISOString().slice(11, 16),
    toWords: (date: Date) => date.toLocaleTimeString(undefined, { timeStyle: 'short', timeZone: 'UTC' }),
  },
}

export function DateInput({ mode, label, value, onChange, min, max, invalid }: DateInputProps) {
  const { scheme } = useTheme()
  const { icon, timeZoneName, now, toDate, toValue, toWords } = modes[mode]
  const [draft, setDraft] = useState<Date | null>(null)
  const close = () => setDraft(null)
  const minimumDate = min ? new Date(`${min}T00:00:00`) : undefined
  const maximumDate = max ? new Date(`${max}T23:59:59`) : undefined
  const shared = { mode, timeZoneName, minimumDate, maximumDate }

  function pick(date: Date) {
    close()
    onChange(toValue(date))
  }

  function open() {
    Keyboard.dismiss()
    // iOS shows the nearest day on offer without reporting it.
    const wanted = (value ? toDate(value) : now()).getTime()
    const start = new Date(
      Math.min(Math.max(wanted, Number(minimumDate ?? wanted)), Number(maximumDate ?? Infinity)),
    )
    // As a component, Android's picker would jump back to `start` whenever this screen renders.
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...shared, value: start, onValueChange: (_, date) => pick(date) })
    else setDraft(start)
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value ? toWords(toDate(value)) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={open}
      />
      {draft && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button label="Done" variant="primary" onPress={() => pick(draft)} />}
        >
          <DateTimePicker
            {...shared}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Dialog>
      )}
    </>
  )
}
