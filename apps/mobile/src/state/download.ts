import type { InputArguments } from '@gym/client/http'
import type { Endpoint } from '@gym/domain/api/endpoint'
import { saveDownload } from '../platform/files'
import { useGym } from './gym'

/** Saves an endpoint's file: through the share sheet on a phone, and as a download in a browser. */
export function useDownload() {
  const gym = useGym()
  return async <E extends Endpoint>(
    fileName: string,
    endpoint: E,
    ...input: InputArguments<E, 'id'>
  ): Promise<void> => {
    const { url, headers, body } = await gym.authorise(endpoint, ...input)
    await saveDownload({ url, headers, body: body as string | undefined, fileName })
  }
}

/** Excel reads a CSV file by the numbers of the computer's language. */
export const csvDecimal = (): 'point' | 'comma' => ((1.5).toLocaleString().includes(',') ? 'comma' : 'point')
