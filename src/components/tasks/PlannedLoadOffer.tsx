import ListTodo from 'lucide-react-native/icons/list-todo'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { usePlannedLoadConversion } from '@/hooks/usePlannedLoadConversion'
import type { SprintSummary } from '@/types/plan'

/** After an upgrade, load comes from tasks. This keeps a plan that was made on Free. */
export function PlannedLoadOffer({ summary }: { summary: SprintSummary }): ReactNode {
  const convertPlannedLoad = usePlannedLoadConversion(summary)
  if (!convertPlannedLoad) return null
  return (
    <Banner
      tone="info"
      icon={ListTodo}
      title="On Pro, load comes from tasks"
      detail="The planned loads that you entered are still stored."
    >
      <Button
        label="Turn planned load into tasks"
        kind="secondary"
        small
        onPress={convertPlannedLoad}
      />
    </Banner>
  )
}
