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
import type { ComponentType } from 'react'
import { AccountScreen } from '../features/account/account-screen'
import { FirstAccountScreen } from '../features/account/first-account-screen'
import { NewPasswordScreen } from '../features/account/new-password-screen'
import { SignInScreen } from '../features/account/sign-in-screen'
import { SignUpScreen } from '../features/account/sign-up-screen'
import { SigningInScreen } from '../features/account/signing-in-screen'
import { GymPickerScreen } from '../features/gyms/gym-picker-screen'
import { HistoryScreen } from '../features/pass/history-screen'
import { MyPassScreen } from '../features/pass/my-pass-screen'
import { SettingsScreen } from '../features/settings/settings-screen'
import type { Glyph } from '../ui/icon'
import { forStaff } from './for-staff'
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

const NEW_PASSWORD: ScreenEntry = {
  name: 'NewPassword',
  title: 'Choose a password',
  path: 'new-password/:token',
  component: NewPasswordScreen,
}

const ACCOUNT: ScreenEntry = {
  name: 'Account',
  title: 'Account',
  path: 'settings/account',
  component: AccountScreen,
}

export const SIGNED_OUT: ScreenEntry[] = [
  {
    name: 'SignIn',
    title: 'Sign in',
    path: 'sign-in',
    component: SignInScreen,
  },
  {
    name: 'SignUp',
    title: 'Create account',
    path: 'sign-up',
    component: SignUpScreen,
  },
  {
    name: 'SigningIn',
    title: 'Signing in',
    path: 'signing-in',
    component: SigningInScreen,
  },
  {
    name: 'FirstAccount',
    title: 'First account',
    path: 'first-account/:token',
    component: FirstAccountScreen,
  },
  NEW_PASSWORD,
]

export const CHOOSING_GYM: ScreenEntry[] = [
  {
    name: 'GymPicker',
    title: 'Your gyms',
    path: 'choose-gym',
    component: GymPickerScreen,
  },
  {
    name: 'CreateGym',
    title: 'Create gym',
    path: 'new-gym',
    component: forStaff('CreateGymScreen'),
  },
  ACCOUNT,
  NEW_PASSWORD,
]

export const KIOSK: ScreenEntry[] = [
  {
    name: 'Kiosk',
    title: 'Kiosk',
    path: 'kiosk',
    component: forStaff('KioskScreen'),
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
    component: forStaff('DashboardScreen'),
  },
  {
    name: 'People',
    title: 'People',
    path: 'people',
    icon: Users,
    needs: 'manage',
    component: forStaff('PeopleScreen'),
  },
  {
    name: 'Reports',
    title: 'Reports',
    path: 'reports',
    icon: FileText,
    needs: 'manage',
    component: forStaff('ReportsScreen'),
  },
  {
    name: 'Scanner',
    title: 'Scanner',
    path: 'scanner',
    icon: ScanLine,
    needs: 'scan',
    component: forStaff('ScannerScreen'),
  },
  {
    name: 'Shift',
    title: 'Shift',
    path: 'shift',
    icon: Clock,
    needs: 'scan',
    component: forStaff('ShiftScreen'),
  },
  {
    name: 'Sessions',
    title: 'Sessions',
    path: 'sessions',
    icon: CalendarDays,
    needs: 'train',
    component: forStaff('SessionsScreen'),
  },
  {
    name: 'Trends',
    title: 'Trends',
    path: 'trends',
    icon: TrendingUp,
    needs: 'train',
    component: forStaff('TrendsScreen'),
  },
  { name: 'MyPass', title: 'My pass', path: 'pass', icon: QrCode, needs: 'belong', component: MyPassScreen },
  {
    name: 'History',
    title: 'History',
    path: 'history',
    icon: CalendarCheck,
    needs: 'belong',
    component: HistoryScreen,
  },
  {
    name: 'Settings',
    title: 'Settings',
    path: 'settings',
    icon: Settings,
    needs: 'belong',
    component: SettingsScreen,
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
    component: forStaff('ScannersScreen'),
  },
  {
    name: 'SessionForm',
    title: 'Session',
    path: 'sessions/edit/:id?',
    needs: 'train',
    component: forStaff('SessionFormScreen'),
  },
  {
    name: 'Session',
    title: 'Session',
    path: 'sessions/:id',
    needs: 'train',
    component: forStaff('SessionScreen'),
  },
  {
    name: 'AddPerson',
    title: 'Add person',
    path: 'people/new',
    needs: 'manage',
    component: forStaff('AddPersonScreen'),
  },
  {
    name: 'ImportPeople',
    title: 'Import people',
    path: 'people/import',
    needs: 'manage',
    component: forStaff('ImportScreen'),
  },
  {
    name: 'Person',
    title: 'Person',
    path: 'people/:id',
    needs: 'manage',
    component: forStaff('PersonScreen'),
  },
  {
    name: 'EditPerson',
    title: 'Edit person',
    path: 'people/:id/edit',
    needs: 'manage',
    component: forStaff('EditPersonScreen'),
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
