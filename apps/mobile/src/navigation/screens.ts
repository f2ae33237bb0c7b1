import { can, type Permission } from '@gym/domain/permissions'
import type { Role } from '@gym/domain/person'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Clock from 'lucide-react-native/icons/clock'
import FileText from 'lucide-react-native/icons/file-text'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Users from 'lucide-react-native/icons/users'
import { lazy, type ComponentType } from 'react'
import { MyPassScreen } from '../features/pass/my-pass-screen'
import type { Glyph } from '../ui/icon'
import type { DestinationName, Routes } from './routes'

export interface ScreenEntry {
  name: keyof Routes
  title: string
  path: string
  component: ComponentType
}

export interface Destination extends ScreenEntry {
  name: DestinationName
  icon: Glyph
  needs: Permission
}

/** Every screen but the pass loads when it is first shown, so that a member's start pays for none of them. */
const load = <Name extends string>(
  name: Name,
  from: () => Promise<Record<Name, ComponentType>>,
): ComponentType => lazy(async () => ({ default: (await from())[name] as ComponentType }))

const NEW_PASSWORD: ScreenEntry = {
  name: 'NewPassword',
  title: 'Choose a password',
  path: 'new-password/:token',
  component: load('NewPasswordScreen', () => import('../features/account/new-password-screen')),
}

const ACCOUNT: ScreenEntry = {
  name: 'Account',
  title: 'Account',
  path: 'settings/account',
  component: load('AccountScreen', () => import('../features/account/account-screen')),
}

export const SIGNED_OUT: ScreenEntry[] = [
  {
    name: 'SignIn',
    title: 'Sign in',
    path: 'sign-in',
    component: load('SignInScreen', () => import('../features/account/sign-in-screen')),
  },
  {
    name: 'SignUp',
    title: 'Create account',
    path: 'sign-up',
    component: load('SignUpScreen', () => import('../features/account/sign-up-screen')),
  },
  {
    name: 'SigningIn',
    title: 'Signing in',
    path: 'signing-in',
    component: load('SigningInScreen', () => import('../features/account/signing-in-screen')),
  },
  NEW_PASSWORD,
]

export const CHOOSING_GYM: ScreenEntry[] = [
  {
    name: 'GymPicker',
    title: 'Your gyms',
    path: 'choose-gym',
    component: load('GymPickerScreen', () => import('../features/gyms/gym-picker-screen')),
  },
  {
    name: 'CreateGym',
    title: 'Create gym',
    path: 'new-gym',
    component: load('CreateGymScreen', () => import('../features/gyms/create-gym-screen')),
  },
  ACCOUNT,
  NEW_PASSWORD,
]

export const KIOSK: ScreenEntry[] = [
  {
    name: 'Kiosk',
    title: 'Kiosk',
    path: 'kiosk',
    component: load('KioskScreen', () => import('../features/kiosk/kiosk-screen')),
  },
]

/** In tab order. */
const DESTINATIONS: Destination[] = [
  {
    name: 'Dashboard',
    title: 'Dashboard',
    path: 'dashboard',
    icon: ChartColumn,
    needs: 'manage',
    component: load('DashboardScreen', () => import('../features/dashboard/dashboard-screen')),
  },
  {
    name: 'People',
    title: 'People',
    path: 'people',
    icon: Users,
    needs: 'manage',
    component: load('PeopleScreen', () => import('../features/people/people-screen')),
  },
  {
    name: 'Reports',
    title: 'Reports',
    path: 'reports',
    icon: FileText,
    needs: 'manage',
    component: load('ReportsScreen', () => import('../features/reports/reports-screen')),
  },
  {
    name: 'Scanner',
    title: 'Scanner',
    path: 'scanner',
    icon: ScanLine,
    needs: 'scan',
    component: load('ScannerScreen', () => import('../features/scanner/scanner-screen')),
  },
  {
    name: 'Shift',
    title: 'Shift',
    path: 'shift',
    icon: Clock,
    needs: 'scan',
    component: load('ShiftScreen', () => import('../features/shifts/shift-screen')),
  },
  {
    name: 'Sessions',
    title: 'Sessions',
    path: 'sessions',
    icon: CalendarDays,
    needs: 'train',
    component: load('SessionsScreen', () => import('../features/sessions/sessions-screen')),
  },
  {
    name: 'Trends',
    title: 'Trends',
    path: 'trends',
    icon: TrendingUp,
    needs: 'train',
    component: load('TrendsScreen', () => import('../features/trends/trends-screen')),
  },
  { name: 'MyPass', title: 'My pass', path: 'pass', icon: QrCode, needs: 'belong', component: MyPassScreen },
  {
    name: 'History',
    title: 'History',
    path: 'history',
    icon: CalendarCheck,
    needs: 'belong',
    component: load('HistoryScreen', () => import('../features/pass/history-screen')),
  },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    icon: Settings,
    needs: 'belong',
    component: load('SettingsScreen', () => import('../features/settings/settings-screen')),
  },
]

export const ATTENDED_KIOSK: ScreenEntry[] = DESTINATIONS.filter(({ name }) => name === 'Scanner')

const DETAILS: (ScreenEntry & { needs: Permission })[] = [
  { ...ACCOUNT, needs: 'belong' },
  { ...NEW_PASSWORD, needs: 'belong' },
  {
    name: 'Scanners',
    title: 'Devices',
    path: 'settings/devices',
    needs: 'manage',
    component: load('ScannersScreen', () => import('../features/settings/scanners-screen')),
  },
  {
    name: 'SessionForm',
    title: 'Session',
    path: 'sessions/edit/:id?',
    needs: 'train',
    component: load('SessionFormScreen', () => import('../features/sessions/session-form-screen')),
  },
  {
    name: 'Session',
    title: 'Session',
    path: 'sessions/:id',
    needs: 'train',
    component: load('SessionScreen', () => import('../features/sessions/session-screen')),
  },
  {
    name: 'AddPerson',
    title: 'Add person',
    path: 'people/new',
    needs: 'manage',
    component: load('AddPersonScreen', () => import('../features/people/add-person-screen')),
  },
  {
    name: 'ImportPeople',
    title: 'Import people',
    path: 'people/import',
    needs: 'manage',
    component: load('ImportScreen', () => import('../features/import/import-screen')),
  },
  {
    name: 'Person',
    title: 'Person',
    path: 'people/:id',
    needs: 'manage',
    component: load('PersonScreen', () => import('../features/people/person-screen')),
  },
  {
    name: 'EditPerson',
    title: 'Edit person',
    path: 'people/:id/edit',
    needs: 'manage',
    component: load('EditPersonScreen', () => import('../features/people/edit-person-screen')),
  },
]

export const destinationsFor = (role: Role): Destination[] =>
  DESTINATIONS.filter(({ needs }) => can(role, needs))

export const detailsFor = (role: Role): ScreenEntry[] => DETAILS.filter(({ needs }) => can(role, needs))

const MOST_TABS = 5

/** What does not fit a phone's tab bar, and so shares its last tab. */
export function underMore(role: Role): Destination[] {
  const all = destinationsFor(role)
  return all.length > MOST_TABS ? all.slice(MOST_TABS - 1) : []
}

/** The destination that a detail screen belongs to, which is where its address begins. */
export function destinationOf(name: string): string | undefined {
  const start = DETAILS.find((detail) => detail.name === name)?.path.split('/')[0]
  return DESTINATIONS.find(({ path }) => path === start)?.name
}
