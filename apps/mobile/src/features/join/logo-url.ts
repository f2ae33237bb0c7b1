import { describeRequest } from '@gym/client/http'
import { parseServerAddress } from '@gym/client/server-address'
import { getLogo } from '@gym/domain/api/logos'
import type { GymMark } from '@gym/domain/api/records'

/** For a gym whose logo is not on the device yet. */
export const logoUrlOf = (server: string, { logo }: GymMark): string | undefined =>
  logo ? describeRequest(parseServerAddress(server), getLogo, { params: { logoId: logo.id } }).url : undefined
