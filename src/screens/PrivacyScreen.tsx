import Cloud from 'lucide-react-native/icons/cloud'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Eraser from 'lucide-react-native/icons/eraser'
import KeyRound from 'lucide-react-native/icons/key-round'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import Share from 'lucide-react-native/icons/share'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { useStores } from '@/hooks/useStores'

const PLAN_LOCATION = Platform.select({
  web: 'in this browser. Clearing its site data removes them.',
  default: 'in the app’s own storage, which is part of this device’s backups.',
})

const SESSION_LOCATION = Platform.select({
  web: 'This browser remembers your sign-in until you sign out.',
  default: 'Your sign-in is kept in this device’s secure storage.',
})

// react-native-android-widget serves the rendered bitmap through an exported content provider.
const WIDGET_VISIBILITY = Platform.select({
  android: 'The home screen and other apps on this device can read the picture on a widget.',
  default: 'Anyone who can see a widget can read it.',
})

/** Keep this page consistent with plugins/privacyManifest.ts. */
export function PrivacyScreen(): ReactNode {
  const { billing, cloud, crashReporter, widgets } = useStores().services
  return (
    <Page title="Your data" leading={<BackButton />}>
      <PageScroll>
        <AppText>
          Loadline works without an account. It has no ads, analytics or tracking, and never
          contacts your team members.
        </AppText>
        <Section title="On this device">
          <RowCard>
            <ListRow
              icon={Smartphone}
              title="Your plans"
              detail={`Teams, members, time off, sprints, tasks and settings are saved ${PLAN_LOCATION}`}
            />
            {widgets && (
              <ListRow
                icon={LayoutGrid}
                title="Widgets"
                detail={`With Pro, widgets get the name, team, dates and progress of current and upcoming sprints. ${WIDGET_VISIBILITY}`}
              />
            )}
            <ListRow
              icon={Share}
              title="Imports, exports and backups"
              detail="Files are read and made on this device. A backup file holds all your plans, is not encrypted, and goes only where you send it."
            />
          </RowCard>
        </Section>
        {(cloud ?? billing ?? crashReporter) && (
          <Section title="Elsewhere">
            <RowCard>
              {cloud && (
                <ListRow
                  icon={Cloud}
                  title="Sync, only if you sign in"
                  detail="A copy of your plans is kept in Google’s Cloud Firestore. No other account can read or change it."
                />
              )}
              {cloud && (
                <ListRow
                  icon={KeyRound}
                  title="Your account"
                  detail={`Google’s Firebase Authentication keeps an account ID, and the email address, name and picture that Apple or Google shares. ${SESSION_LOCATION}`}
                />
              )}
              {billing && (
                <ListRow
                  icon={CreditCard}
                  title="Your subscription"
                  detail="The app store takes the payment. Loadline learns only which plan you have and when it ends."
                />
              )}
              {crashReporter && (
                <ListRow
                  icon={TriangleAlert}
                  title="Error reports"
                  detail="When something goes wrong, the error and where it happened are reported, so that it can be fixed."
                />
              )}
            </RowCard>
          </Section>
        )}
        <Section title="Deleting">
          <RowCard>
            <ListRow
              icon={Eraser}
              title="One item"
              detail="It disappears at once. Its content is erased when you next use Loadline after 30 days."
            />
            <ListRow
              icon={Trash}
              title="All your plans"
              detail="“Delete all data” in Settings erases this device’s plans and, while you are signed in, your account’s too."
            />
            {cloud && (
              <ListRow
                icon={UserRoundX}
                title="The account itself"
                detail="“Delete account” in Settings removes the account and everything synced to it."
              />
            )}
          </RowCard>
        </Section>
      </PageScroll>
    </Page>
  )
}
