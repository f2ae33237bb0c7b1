import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { describeFailure } from '../../ui/failure'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'

const FEWEST_DIGITS = 4
const MOST_DIGITS = 8

interface PinPadProps {
  prompt: string
  submitLabel: string
  /** If it throws, the reason is shown. Either way the pad starts empty again. */
  onSubmit(pin: string): Promise<void>
}

/**
 * Buttons, not a text field: a browser would fill that with the owner's saved password, and a tablet with a
 * Bluetooth scanner shows no keyboard.
 */
export function PinPad({ prompt, submitLabel, onSubmit }: PinPadProps) {
  const [pin, setPin] = useState('')
  const { mutate, error, isPending } = useMutation({ mutationFn: onSubmit, onSettled: () => setPin('') })
  const digitKey = (digit: string) => (
    <Button
      key={digit}
      label={digit}
      onPress={() => setPin((typed) => (typed + digit).slice(0, MOST_DIGITS))}
      style={styles.key}
    />
  )
  return (
    <Stack gap="sm" style={styles.pad}>
      <Text strong align="center">
        {prompt}
      </Text>
      <Text
        variant={pin ? 'title' : 'small'}
        color={pin ? 'ink' : 'muted'}
        align="center"
        role="status"
        style={styles.typed}
      >
        {pin ? '•'.repeat(pin.length) : `${FEWEST_DIGITS} to ${MOST_DIGITS} digits`}
      </Text>
      {error && <Banner tone="bad" message={describeFailure(error).message} />}
      {['123', '456', '789'].map((row) => (
        <Inline key={row}>{[...row].map(digitKey)}</Inline>
      ))}
      <Inline>
        <Button label="Clear" variant="quiet" onPress={() => setPin('')} style={styles.key} />
        {digitKey('0')}
        <Button
          label={submitLabel}
          variant="primary"
          disabled={pin.length < FEWEST_DIGITS}
          busy={isPending}
          onPress={() => mutate(pin)}
          style={styles.key}
        />
      </Inline>
    </Stack>
  )
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 340, alignSelf: 'center' },
  typed: { lineHeight: 34 },
  key: { flex: 1, minHeight: 52, paddingHorizontal: 0 },
})
