import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { RADIUS } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { getInitials } from '@/utils/initials'
import { AppText } from './AppText'
import { Icon } from './Icon'

/** The initials of `name`, or the unassigned icon for null. */
export function Avatar({ name }: { name: string | null }): ReactNode {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.disc, name === null ? styles.empty : styles.filled]}>
      {name === null ? (
        <Icon of={UserRoundPlus} size={15} colour="muted" />
      ) : (
        <AppText type="monogram" colour="accentText" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: palette.accentTint },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline },
}))
