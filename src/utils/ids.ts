import { v5 } from 'uuid'
import { ID_NAMESPACE } from '@/constants/format'

/** A uuid that every device derives alike, so that two offline edits make one record. */
export function derivedId(...parts: readonly string[]): string {
  return v5(parts.join('/'), ID_NAMESPACE)
}
