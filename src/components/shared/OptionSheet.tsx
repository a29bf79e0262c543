import { useState, type ComponentProps, type ReactNode } from 'react'
import { RowCard } from './Card'
import { Hint, type FieldProps } from './Field'
import { ChoiceRow, ListRow } from './ListRow'
import { PagedRows } from './PagedRows'
import { PickerBox } from './PickerBox'
import { Sheet } from './Sheet'

type RowProps = ComponentProps<typeof ListRow>

export type Option<T> = Omit<RowProps, 'onPress'> & { value: T }

type Props<T> = {
  title: string
  hint?: string | null
  options: readonly Option<T>[]
  /** The option that is ticked. */
  value?: T
  onPick: (value: T) => void
  onClose: () => void
}

/** Picks one of several values, and closes. */
export function OptionSheet<T>({
  title,
  hint,
  options,
  value,
  onPick,
  onClose,
}: Props<T>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {hint ? <Hint>{hint}</Hint> : null}
      <PagedRows
        role="radiogroup"
        aria-label={title}
        items={options}
        draw={({ value: option, ...row }) => (
          <ChoiceRow
            key={String(option)}
            {...row}
            role="radio"
            checked={option === value}
            onChange={() => {
              onClose()
              onPick(option)
            }}
          />
        )}
      />
    </Sheet>
  )
}

type SelectProps<T> = FieldProps & {
  options: readonly Option<T>[]
  value: T
  onChange: (value: T) => void
  disabled?: boolean
}

/** A form field that opens an `OptionSheet`. */
export function SelectField<T>({ options, value, onChange, ...box }: SelectProps<T>): ReactNode {
  const [open, setOpen] = useState(false)
  const text = options.find((option) => option.value === value)?.title ?? 'Choose'
  return (
    <>
      <PickerBox {...box} text={text} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={box.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

export type MenuItem = RowProps & { onPress: () => void }

type MenuProps = { title: string; items: readonly (MenuItem | false)[]; onClose: () => void }

/** A list of actions. An item that is `false` is left out. */
export function MenuSheet({ title, items, onClose }: MenuProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.title}
              trailing={null}
              {...item}
              onPress={() => {
                onClose()
                item.onPress()
              }}
            />
          ))}
      </RowCard>
    </Sheet>
  )
}
