import { useState, type ReactElement, type ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import { Button } from './Button'
import { RowCard } from './Card'

type Props<T> = ViewProps & {
  items: readonly T[]
  draw: (item: T) => ReactElement
  pageSize?: number
}

/** A card of rows for a place that cannot virtualize, such as a sheet. It draws a page at a time. */
export function PagedRows<T>({ items, draw, pageSize = 50, ...card }: Props<T>): ReactNode {
  const [shown, setShown] = useState(pageSize)
  if (items.length === 0) return null
  return (
    <>
      <RowCard {...card}>{items.slice(0, shown).map(draw)}</RowCard>
      {items.length > shown && (
        <Button
          label={`Show more (${items.length - shown})`}
          kind="secondary"
          small
          onPress={() => setShown(shown + Math.max(pageSize, 50))}
        />
      )}
    </>
  )
}
