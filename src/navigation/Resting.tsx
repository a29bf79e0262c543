import { useNavigationState, useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** Hides a tab that is not the current one. In a browser the Tab key would still reach it. */
export function Resting({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute()
  const current = useNavigationState((state) => state.routes[state.index]?.key === key)
  return <View style={current ? styles.shown : styles.hidden}>{children}</View>
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } })
