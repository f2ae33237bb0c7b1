import { getOffers, type ServerOffers } from '@gym/domain/api/auth'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useDevice } from './device'

const TYPING_PAUSE = 700

/** What the server at that address offers, once it has answered. The address may still be being typed. */
export function useOffers(address: string): ServerOffers | undefined {
  const device = useDevice()
  const [settled, setSettled] = useState(address)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(address), TYPING_PAUSE)
    return () => clearTimeout(timer)
  }, [address])
  return useQuery({
    queryKey: ['offers', address],
    queryFn: () => device.publicApi(address)(getOffers),
    enabled: address !== '' && address === settled,
  }).data
}
