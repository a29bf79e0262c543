import type { ReactNode } from 'react'
import { Section } from '@/components/shared/Section'
import { Segmented } from '@/components/shared/Segmented'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import type { Theme } from '@/types/fields'
import { settingsEdit } from '@/utils/edits/recordEdits'
import { settingsOf } from '@/utils/plans'
import { UNIT_NAMES } from '@/utils/words'

const THEME_NAMES: Record<Theme, string> = { system: 'System', light: 'Light', dark: 'Dark' }

export function PreferencesSection(): ReactNode {
  const { commit } = usePlanner()
  const settings = useTables(settingsOf)
  return (
    <Section title="Preferences">
      <Segmented
        label="Default unit"
        options={UNIT_NAMES}
        value={settings.defaultUnit}
        onChange={(defaultUnit) => commit([settingsEdit({ defaultUnit })])}
      />
      <Segmented
        label="Theme"
        options={THEME_NAMES}
        value={settings.theme}
        onChange={(theme) => commit([settingsEdit({ theme })])}
      />
    </Section>
  )
}
