import { useEffect, useState, type ReactNode } from 'react'
import { Modal, ScrollView, StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { Section } from '@/components/shared/Section'
import { Segmented } from '@/components/shared/Segmented'
import { Row } from '@/components/shared/Stack'
import { COLUMN_WIDTH, SPACE } from '@/constants/layout'
import { DAY_MS } from '@/constants/limits'
import { PALETTES } from '@/constants/palette'
import { isProAt } from '@/utils/tier'
import type { DevServices } from './DevRoot'
import { NEW_ACCOUNT, proUntil, type StoreAccount } from './localBilling'
import { addSampleData } from './sampleData'
import { WidgetPreview } from './widgets/WidgetPreview'

type Props = { services: DevServices; relaunch: () => void; onClose: () => void }

const BEHAVIOURS: Record<StoreAccount['behaviour'], string> = {
  succeeds: 'Succeeds',
  cancels: 'Cancelled',
  fails: 'Fails',
  unreachable: 'Unreachable',
}

const SUBSCRIPTIONS = { 'Grant Pro': 30 * DAY_MS, 'Expire in 10 seconds': 10_000, 'Expire now': 0 }

/** Steers the local billing and loads sample data. The app is relaunched to notice each change. */
export function DevPanel({ services, relaunch, onClose }: Props): ReactNode {
  const { billing, device } = services
  const [account, setAccount] = useState(NEW_ACCOUNT)
  useEffect(() => void billing.account().then(setAccount), [billing])

  async function steer(changes: Partial<StoreAccount>): Promise<void> {
    await billing.steer(changes)
    setAccount(await billing.account())
    if (changes.entitlement) relaunch()
  }

  return (
    <Modal aria-label="Dev panel" onRequestClose={onClose}>
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <Row spread>
          <AppText type="pageTitle">Dev panel</AppText>
          <Button label="Close" kind="secondary" small onPress={onClose} />
        </Row>
        <Section title="Subscription">
          <Hint>
            {`${isProAt(account.entitlement, device.now()) ? 'Pro' : 'Free'}, with the trial ${account.trialUsed ? 'used' : 'unused'}`}
          </Hint>
          <Row wrap>
            {Object.entries(SUBSCRIPTIONS).map(([label, lasts]) => (
              <Button
                key={label}
                label={label}
                kind="secondary"
                small
                onPress={() => void steer({ entitlement: proUntil(device.now() + lasts) })}
              />
            ))}
            <Button
              label="Reset billing"
              kind="secondary"
              small
              onPress={() => void steer(NEW_ACCOUNT)}
            />
          </Row>
          <Segmented
            label="The next purchase"
            options={BEHAVIOURS}
            value={account.behaviour}
            onChange={(behaviour) => void steer({ behaviour })}
          />
        </Section>
        <Section title="Data">
          <Hint>
            Adds two teams with past, active and upcoming sprints. Grant Pro to work with their
            tasks.
          </Hint>
          <Button
            label="Load sample data"
            onPress={() => void addSampleData(device).then(relaunch).then(onClose)}
          />
        </Section>
        <WidgetPreview />
      </ScrollView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: PALETTES.light.page },
  content: {
    alignSelf: 'center',
    gap: SPACE.md,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2 * SPACE.xxl,
  },
})
