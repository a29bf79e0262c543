/**
 * Runs in the page. Returns a description of each text run or control in the topmost layer that
 * is clipped horizontally, overflows its own control, or overlaps another text run.
 */
export function findLayoutFaults() {
  const TOLERANCE_PX = 2
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body
  const faults = new Set()

  function findAncestor(element, matchesStyle) {
    let ancestor = element
    while (ancestor && !matchesStyle(getComputedStyle(ancestor))) ancestor = ancestor.parentElement
    return ancestor
  }

  function listBoxes() {
    const boxes = []
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
    while (walker.nextNode()) {
      const { parentElement: element, textContent: text } = walker.currentNode
      // Trailing spaces hang outside their line, so each word is measured separately.
      for (const word of text.matchAll(/\S+/g)) {
        const range = new Range()
        range.setStart(walker.currentNode, word.index)
        range.setEnd(walker.currentNode, word.index + word[0].length)
        for (const rect of range.getClientRects()) boxes.push({ element, text, rect })
      }
    }
    for (const element of root.querySelectorAll('input, textarea')) {
      boxes.push({ element, text: element.ariaLabel, rect: element.getBoundingClientRect() })
    }
    const isEllipsized = (style) => style.textOverflow === 'ellipsis'
    return boxes.filter(
      ({ element, rect }) => rect.width > 0 && !findAncestor(element, isEllipsized),
    )
  }

  function fitsHorizontally(rect, container) {
    const bounds = container.getBoundingClientRect()
    return rect.left >= bounds.left - TOLERANCE_PX && rect.right <= bounds.right + TOLERANCE_PX
  }

  /** Glyph boxes are taller than their lines, so only an overlap of 40% of a height counts. */
  function rectsOverlap(a, b) {
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left)
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)
    return width > TOLERANCE_PX && height > 0.4 * Math.min(a.height, b.height)
  }

  const boxes = listBoxes()
  const controls = [...root.querySelectorAll('button, [role=tab], [aria-checked]')]
    .filter((element) => element.checkVisibility())
    .map((element) => ({
      element,
      text: element.ariaLabel ?? element.textContent,
      rect: element.getBoundingClientRect(),
    }))
  for (const { element, text, rect } of [...boxes, ...controls]) {
    const clipParent = findAncestor(element.parentElement, (style) => style.overflowX !== 'visible')
    const scrollsHorizontally = getComputedStyle(clipParent).overflowX === 'auto'
    const containers = [
      element.closest('button, [aria-checked]'),
      !scrollsHorizontally && clipParent,
    ]
    if (containers.some((container) => container && !fitsHorizontally(rect, container))) {
      faults.add(`"${text}" is clipped`)
    }
  }

  // The swipe action of a row lies behind the row, and is aria-hidden.
  const exposedBoxes = boxes.filter(({ element }) => !element.closest('[aria-hidden=true]'))
  // Content scrolls under the header, the dock and toasts, so each scroll view is compared alone.
  const boxesByScrollView = Map.groupBy(exposedBoxes, ({ element }) =>
    findAncestor(element.parentElement, (style) => style.overflowY === 'auto'),
  )
  for (const siblings of boxesByScrollView.values()) {
    for (const [index, first] of siblings.entries()) {
      for (const second of siblings.slice(index + 1)) {
        if (first.element !== second.element && rectsOverlap(first.rect, second.rect)) {
          faults.add(`"${first.text}" overlaps "${second.text}"`)
        }
      }
    }
  }
  return [...faults]
}
