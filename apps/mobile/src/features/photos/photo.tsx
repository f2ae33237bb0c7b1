import type { Person } from '@gym/domain/api/records'
import { useQuery } from '@tanstack/react-query'
import { fromByteArray } from 'base64-js'
import Camera from 'lucide-react-native/icons/camera'
import User from 'lucide-react-native/icons/user'
import { useEffect } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useGym } from '../../state/gym'
import { Icon } from '../../ui/icon'
import { radius, useTheme } from '../../ui/theme'

const toDataUri = (jpeg: Uint8Array): string => `data:image/jpeg;base64,${fromByteArray(jpeg)}`

/** Null until it has been read, and for someone without one. Unlike other reads, it is not repeated after each scan. */
export function usePhoto(person: Person | null): string | null {
  const { photos } = useGym()
  const id = person?.id
  const { data = null, refetch } = useQuery({
    queryKey: ['photo', id, person?.photoVersion],
    staleTime: Infinity,
    async queryFn() {
      const jpeg = id && (await photos.of(id))
      return jpeg ? toDataUri(jpeg) : null
    },
  })
  useEffect(() => photos.onChange((changed) => changed === id && void refetch()), [photos, id, refetch])
  return data
}

interface PhotoProps {
  uri: string | null
  size: number
  /** Left out where the name is beside it. */
  name?: string
  /** Without a photo, hints that one can be taken. */
  offersCamera?: boolean
}

export function Photo({ uri, size, name, offersCamera }: PhotoProps) {
  const { colors } = useTheme()
  return (
    <View
      aria-hidden={!name}
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.sunken }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={name && `Photo of ${name}`}
          fadeDuration={0}
          style={{ width: size, height: size }}
        />
      ) : (
        <Icon glyph={offersCamera ? Camera : User} color="muted" size={size * 0.45} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius, overflow: 'hidden' },
})
