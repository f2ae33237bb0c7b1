import { firefox } from './support/engines.ts'
import { smokeTests } from './support/smoke.ts'

smokeTests('Firefox', firefox)
