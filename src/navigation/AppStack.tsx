import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  useNavigation,
  type Route,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { memo, use, useEffect, useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { RecoveredContext } from '@/components/app/ErrorBoundary'
import { StorageBanners } from '@/components/app/StorageBanners'
import { Toasts } from '@/components/shared/Toasts'
import { SyncPrompts } from '@/components/sync/SyncPrompts'
import { useLayout } from '@/hooks/useLayout'
import { themedStyles, usePalette, useScheme } from '@/hooks/usePalette'
import { afterFirstPaint } from '@/services/afterFirstPaint'
import type { StackRoutes } from '@/types/routes'
import { AppTabs } from './AppTabs'
import { deferred, loadLaterScreens } from './deferred'
import { LINKING, PAGE_NAMES, PAGES } from './linking'
import { SideRail } from './SideRail'

const Stack = createNativeStackNavigator<StackRoutes>()
const OPTIONS = { headerShown: false }
const FRESH_START = { routes: [{ name: 'Tabs' }] }

function tabOf(route: Route<keyof StackRoutes>): string | undefined {
  if (route.name !== 'Tabs') return PAGES[route.name].tab
  return getFocusedRouteNameFromRoute(route) ?? 'Dashboard'
}

type FrameProps = { route: Route<keyof StackRoutes> | undefined; children: ReactNode }

/** What surrounds every screen. The sidebar is here, so that it stays beside detail screens. */
function Frame({ route, children }: FrameProps): ReactNode {
  const styles = useStyles()
  const navigation = useNavigation()
  return (
    <View style={styles.frame}>
      {useLayout().wide && (
        <SideRail
          current={route && tabOf(route)}
          onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      <View role="main" style={styles.main}>
        <View style={styles.main}>
          {children}
          <Toasts />
        </View>
        <StorageBanners />
        <SyncPrompts />
      </View>
    </View>
  )
}

export const AppStack = memo(function AppStack(): ReactNode {
  const { page } = usePalette()
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page } }),
    [base, page],
  )
  useEffect(() => afterFirstPaint(loadLaterScreens), [])

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      initialState={use(RecoveredContext) ? FRESH_START : undefined}
      documentTitle={{
        formatter: (options, route) => `${String(options?.title ?? route?.name)} · Loadline`,
      }}
    >
      <Stack.Navigator
        screenOptions={OPTIONS}
        layout={({ state, children }) => (
          <Frame route={state.routes[state.index]}>{children}</Frame>
        )}
      >
        <Stack.Screen name="Tabs" component={AppTabs} />
        {PAGE_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={deferred(name)}
            options={{ title: PAGES[name].title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
})

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  main: { flex: 1 },
}))
