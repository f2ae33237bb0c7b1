import DateTimePicker from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { PickerBox } from '../ui/picker-box'
import { useTheme } from '../ui/theme'
import type { DateInputProps } from './date-input-props'

// The picker works in UTC, where every wall-clock time exists once, so the phone's own zone cannot shift a value.
const modes = {
  date: {
    icon: Calendar,
    toDate: (day: string) => new Date(`${day}T12:00:00Z`),
    toValue: (date: Date) => date.toISOString().slice(0, 10),
    toWords: (date: Date) => date.toLocaleDateString(undefined, { dateStyle: 'medium', timeZone: 'UTC' }),
  },
  time: {
    icon: Clock,
    toDate: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    toValue: (date: Date) => date.toISOString().slice(11, 16),
    toWords: (date: Date) => date.toLocaleTimeString(undefined, { timeStyle: 'short', timeZone: 'UTC' }),
  },
}

function wallClockNow(): Date {
  const now = new Date()
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000)
}

export function DateInput({ mode, label, value, onChange, min, max, invalid }: DateInputProps) {
  const { scheme } = useTheme()
  const { icon, toDate, toValue, toWords } = modes[mode]
  const [draft, setDraft] = useState<Date | null>(null)
  const close = () => setDraft(null)

  function open() {
    Keyboard.dismiss()
    setDraft(value ? toDate(value) : wallClockNow())
  }

  function pick(date: Date) {
    close()
    onChange(toValue(date))
  }

  const shared = {
    mode,
    timeZoneName: 'UTC',
    minimumDate: min ? new Date(`${min}T00:00:00Z`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59Z`) : undefined,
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
      {draft &&
        // Android's picker is a dialog of its own. The iOS one is a view, which reports every turn of its wheels.
        (Platform.OS === 'android' ? (
          <DateTimePicker
            {...shared}
            value={draft}
            onValueChange={(_, date) => pick(date)}
            onDismiss={close}
          />
        ) : (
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
        ))}
    </>
  )
}
