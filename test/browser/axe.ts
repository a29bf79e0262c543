import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

/** Asserts that axe reports no WCAG A or AA violation for the current state of `page`. */
export async function expectNoAxeViolations(page) {
  // The handle of the dev panel is not part of a release.
  const { violations } = await new AxeBuilder({ page })
    .exclude('[aria-label="Dev panel"]')
    .withTags(WCAG_TAGS)
    .analyze()
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  )
  expect(descriptions).toEqual([])
}
