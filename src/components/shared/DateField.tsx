import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform } from 'react-native'
import { usePalette, useScheme } from '@/hooks/usePalette'
import type { IsoDate } from '@/types/fields'
import { localDate, localMidnight } from '@/utils/calendar'
import { dateText } from '@/utils/dateText'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { PickerBox } from './PickerBox'

export type DateFieldProps = {
  label: string
  value: IsoDate
  /** A browser reports a half-typed date as an empty text. */
  onChange: (date: IsoDate) => void
  invalid?: boolean
}

/** Android shows its own dialog; iOS shows its inline calendar. */
export function DateField({ label, value, onChange, invalid }: DateFieldProps): ReactNode {
  const palette = usePalette()
  const scheme = useScheme()
  const [open, setOpen] = useState(false)
  const picker = {
    mode: 'date' as const,
    value: new Date(localMidnight(value)),
    onValueChange: (_event: unknown, date: Date) => onChange(localDate(date.getTime())),
  }

  function show(): void {
    Keyboard.dismiss()
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker)
    else setOpen(true)
  }

  return (
    <>
      <PickerBox
        label={label}
        text={dateText(value, 'withWeekday')}
        icon={Calendar}
        invalid={invalid}
        onPress={show}
      />
      {open && (
        <Dialog
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label="Done" grow onPress={() => setOpen(false)} />}
        >
          <DateTimePicker
            {...picker}
            display="inline"
            themeVariant={scheme}
            accentColor={palette.accentText}
          />
        </Dialog>
      )}
    </>
  )
}
