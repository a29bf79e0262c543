import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { useLayout } from '@/hooks/useLayout'
import { DashboardScreen } from '@/screens/DashboardScreen'
import type { TabRoutes } from '@/types/routes'
import { deferred } from './deferred'
import { Resting } from './Resting'
import { TabDock } from './TabDock'

const Tab = createBottomTabNavigator<TabRoutes>()
const OPTIONS = { headerShown: false }

function Dock({ state, navigation }: BottomTabBarProps): ReactNode {
  if (useLayout().wide) return null
  return (
    <TabDock
      current={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
    />
  )
}

export function AppTabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={OPTIONS}
      screenLayout={({ children }) => <Resting>{children}</Resting>}
      tabBar={(props) => <Dock {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Sprints" component={deferred('Sprints')} />
      <Tab.Screen name="Teams" component={deferred('Teams')} />
      <Tab.Screen name="Settings" component={deferred('Settings')} />
    </Tab.Navigator>
  )
}
