import { webkit } from './support/engines.ts'
import { smokeTests } from './support/smoke.ts'

smokeTests('WebKit', webkit)
