import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { FIRST_DATE, LAST_DATE } from '@/constants/limits'
import { usePalette, useScheme } from '@/hooks/usePalette'
import { useToday } from '@/hooks/useViewpoint'
import type { IsoDate } from '@/types/fields'
import { localDate, localMidnight } from '@/utils/calendar'
import { dateText } from '@/utils/dateText'
import { Button } from './Button'
import { PickerBox } from './PickerBox'
import { Sheet } from './Sheet'

export type DateFieldProps = {
  label: string
  value: IsoDate
  /** On the web, an incomplete date is reported as an empty string. */
  onChange: (date: IsoDate) => void
  invalid?: boolean
}

/** Opens the system's date dialog on Android, and a sheet with the inline calendar on iOS. */
export function DateField({ label, value, onChange, invalid }: DateFieldProps): ReactNode {
  const palette = usePalette()
  const scheme = useScheme()
  const isCurrentYear = value.slice(0, 4) === useToday().slice(0, 4)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const pickerProps = {
    mode: 'date' as const,
    value: new Date(localMidnight(value)),
    minimumDate: new Date(localMidnight(FIRST_DATE)),
    maximumDate: new Date(localMidnight(LAST_DATE)),
    onValueChange: (_event: unknown, date: Date) => onChange(localDate(date.getTime())),
  }

  function openPicker(): void {
    Keyboard.dismiss()
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps)
    else setIsSheetOpen(true)
  }

  function closeSheet(): void {
    setIsSheetOpen(false)
  }

  return (
    <>
      <PickerBox
        label={label}
        text={dateText(value, isCurrentYear ? 'withWeekday' : 'withYear')}
        icon={Calendar}
        invalid={invalid}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button label="Done" grow onPress={closeSheet} />}
        >
          <DateTimePicker
            {...pickerProps}
            display="inline"
            themeVariant={scheme}
            accentColor={palette.accentText}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The native view has a fixed width. Centred, it overlaps the sheet's padding on a narrow phone.
  calendar: { alignSelf: 'center' },
})
