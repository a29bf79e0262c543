import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { IconButton } from '@/components/shared/Button'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { useToday } from '@/hooks/useViewpoint'
import type { IsoDate } from '@/types/fields'
import { dateText, rangeText } from '@/utils/dateText'

type Props = {
  pages: readonly (readonly IsoDate[])[]
  page: number
  onTurn: (page: number) => void
}

/** The heads of the grid's columns, and the way to the days before and after them. */
export function DayStrip({ pages, page, onTurn }: Props): ReactNode {
  const styles = useStyles()
  const today = useToday()
  const dates = pages[page] ?? []
  const range = { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today }
  return (
    <View style={styles.frame}>
      {pages.length > 1 && (
        <Row spread>
          <IconButton
            label="Earlier days"
            icon={ChevronLeft}
            kind="plain"
            disabled={page === 0}
            onPress={() => onTurn(page - 1)}
          />
          <AppText type="strong" centred aria-live="polite">
            {rangeText(range, today)}
          </AppText>
          <IconButton
            label="Later days"
            icon={ChevronRight}
            kind="plain"
            disabled={page === pages.length - 1}
            onPress={() => onTurn(page + 1)}
          />
        </Row>
      )}
      <View aria-hidden style={styles.days}>
        {dates.map((date) => (
          <Stack key={date} fill>
            <AppText
              type="tab"
              colour={date === today ? 'accentText' : 'muted'}
              centred
              allowFontScaling={false}
            >
              {dateText(date, 'weekday')}
            </AppText>
            <AppText type="strong" colour={date === today ? 'accentText' : 'text'} centred>
              {dateText(date, 'day')}
            </AppText>
          </Stack>
        ))}
      </View>
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  frame: { backgroundColor: palette.page },
  days: { flexDirection: 'row', paddingHorizontal: SPACE.sm + 1, paddingVertical: SPACE.sm },
}))
