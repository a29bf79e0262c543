import { useEffect, useState, type Ref } from 'react'
import type { FlatList, FlatListProps } from 'react-native'

const RETRY_INTERVAL_MS = 30
/** Retries pause after this many intervals with an unchanged content height. */
const PAUSE_INTERVAL_COUNT = 8
/** Until this many, a slow render that changes the content height resumes them. */
const TIMEOUT_INTERVAL_COUNT = 60
/** Reaching the end renders every row on the way, so `scrollToEnd` ignores a longer list. */
const MAX_SCROLLED_ROW_COUNT = 100

export type ListScroll<T> = {
  /** To spread on the `PageList`. */
  listProps: Partial<FlatListProps<T>> & { ref: Ref<FlatList<T>>; onWheel: () => void }
  scrollToEnd: () => void
  /** A non-null result of `measureOffset` overrides the offset that the list has cached. */
  scrollToIndex: (index: number, measureOffset?: () => number | null) => void
  cancelScroll: () => void
}

function createListScroll<T>(): ListScroll<T> {
  let list: FlatList<T> | null = null
  let contentHeight = 0
  let idleIntervalCount = 0
  let timer: ReturnType<typeof setInterval> | undefined

  const cancelScroll = (): void => clearInterval(timer)
  const countRows = (): number => list?.props.data?.length ?? 0
  const scrollToOffset = (offset: number): void => list?.scrollToOffset({ offset, animated: false })

  function retryUntilIdle(scroll: () => void): void {
    cancelScroll()
    idleIntervalCount = 0
    timer = setInterval(() => {
      idleIntervalCount += 1
      if (idleIntervalCount <= PAUSE_INTERVAL_COUNT) scroll()
      if (idleIntervalCount >= TIMEOUT_INTERVAL_COUNT) cancelScroll()
    }, RETRY_INTERVAL_MS)
  }

  return {
    listProps: {
      ref(instance) {
        list = instance
      },
      onContentSizeChange(_width, height) {
        contentHeight = height
        idleIntervalCount = 0
      },
      onScrollToIndexFailed: () => scrollToOffset(contentHeight),
      onScrollBeginDrag: cancelScroll,
      // A browser emits no drag events.
      onPointerDown: cancelScroll,
      onWheel: cancelScroll,
    },
    scrollToEnd() {
      if (countRows() <= MAX_SCROLLED_ROW_COUNT) retryUntilIdle(() => scrollToOffset(contentHeight))
    },
    scrollToIndex: (index, measureOffset) =>
      retryUntilIdle(() => {
        const offset = measureOffset?.() ?? null
        if (offset !== null) scrollToOffset(offset)
        else if (index < countRows()) list?.scrollToIndex({ index, animated: false })
      }),
    cancelScroll,
  }
}

/**
 * Scrolls a virtualized list to a row that may not be rendered yet. The list measures rows only as
 * they near the viewport, so each scroll repeats until the content height stops changing.
 */
export function useListScroll<T>(): ListScroll<T> {
  const [listScroll] = useState(createListScroll<T>)
  useEffect(() => listScroll.cancelScroll, [listScroll])
  return listScroll
}
