import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { useCallback } from 'react'
import type { StackRoutes } from '@/types/routes'

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>()
}

/** Goes back, or to the tabs when a link opened this screen with nothing under it. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation()
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack()
    else navigation.replace('Tabs')
  }, [navigation])
}
