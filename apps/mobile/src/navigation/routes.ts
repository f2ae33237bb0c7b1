import { useNavigation, useRoute, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

export type DestinationName =
  | 'Dashboard'
  | 'People'
  | 'Reports'
  | 'Scanner'
  | 'Shift'
  | 'Sessions'
  | 'Trends'
  | 'MyPass'
  | 'History'
  | 'Settings'

/** Parameters come from the address too, so each is a string that may hold anything. */
type Query<Name extends string> = Partial<Record<Name, string>>

export type ReportParams = Query<
  'report' | 'period' | 'from' | 'to' | 'personId' | 'sessionId' | 'per' | 'by'
>

export type TabRoutes = Record<
  Exclude<DestinationName, 'Scanner' | 'Reports' | 'People'> | 'More',
  undefined
> & {
  People: Query<'role' | 'status' | 'selecting'> | undefined
  Reports: ReportParams | undefined
  Scanner: { sessionId?: string } | undefined
}

export type Routes = TabRoutes & {
  SignIn: undefined
  SignUp: undefined
  FirstAccount: { token: string }
  SigningIn: undefined
  NewPassword: { token: string }
  Account: undefined
  Scanners: undefined
  GymPicker: undefined
  CreateGym: undefined
  Kiosk: undefined
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Person: { id: string }
  Session: { id: string }
  SessionForm: { id?: string } | undefined
  AddPerson: undefined
  ImportPeople: undefined
  EditPerson: { id: string }
}

export const useNavigate = () => useNavigation() as unknown as NativeStackNavigationProp<Routes>

export function useParams<Name extends keyof Routes>(name: Name): Routes[Name] {
  const route = useRoute() as RouteProp<Routes, Name>
  if (route.name !== name) throw new Error(`This is not the ${name} screen`)
  return route.params as Routes[Name]
}
