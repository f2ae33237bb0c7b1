import { getLogo, removeLogo, setLogo } from '@gym/domain/api/logos'
import { gymView } from '../gyms/memberships.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { callerLeft } from '../heavy/in-turn.ts'
import { notFound } from '../http/errors.ts'
import { queued, route, stagedRoute } from '../http/route.ts'
import { readUpload } from './read-upload.ts'
import { readLogoFile, replaceLogo } from './stored-logos.ts'

export const logoRoutes = [
  route(getLogo, async ({ params, http }, context) => {
    const content = await readLogoFile(context, params.logoId)
    if (!content) throw notFound('That logo')
    http.set('Cache-Control', 'private, max-age=31536000, immutable')
    return { content }
  }),

  queued(
    'pictures',
    stagedRoute(setLogo, async ({ caller, body, http }, _, commit) => {
      const logo = await readUpload(body, callerLeft(http))
      return commit((context) =>
        writeGym(context, caller, async (write) => {
          await replaceLogo(write, logo)
          return { gym: gymView(write.gym) }
        }),
      )
    }),
  ),

  route(removeLogo, ({ caller }, context) => writeGym(context, caller, (write) => replaceLogo(write, null))),
]
