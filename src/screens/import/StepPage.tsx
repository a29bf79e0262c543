import { useFocusEffect } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useCallback, type Dispatch, type ReactNode } from 'react'
import { BackHandler, Platform } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Button, IconButton } from '@/components/shared/Button'
import { Page, PageScroll } from '@/components/shared/Page'
import { Stack } from '@/components/shared/Stack'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { ImportAction } from './importState'

export type StepProps = { dispatch: Dispatch<ImportAction> }

type QuestionProps = { question: string; explanation: string }
type PageProps = StepProps & { title: string; children: ReactNode }

export function StepQuestion({ question, explanation }: QuestionProps): ReactNode {
  return (
    <Stack gap="xs">
      <AppText role="heading" aria-level={2} type="cardTitle">
        {question}
      </AppText>
      <AppText colour="muted">{explanation}</AppText>
    </Stack>
  )
}

/** A step after the first. Its Back button and Android's back button return to the previous step. */
export function StepPage({ dispatch, ...page }: PageProps & { footer: ReactNode }): ReactNode {
  useAnnouncement(page.title)
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dispatch({ type: 'goBack' })
        return true
      })
      return () => subscription.remove()
    }, [dispatch]),
  )
  const backButton = (
    <IconButton label="Back" icon={ChevronLeft} onPress={() => dispatch({ type: 'goBack' })} />
  )
  return <Page {...page} leading={backButton} />
}

/** A step that the review opens to correct one thing. Each choice applies at once. */
export function AdjustmentPage({
  title,
  dispatch,
  children,
  ...question
}: PageProps & QuestionProps): ReactNode {
  const footer = (
    <Button label="Back to the review" grow onPress={() => dispatch({ type: 'goBack' })} />
  )
  return (
    <StepPage title={title} dispatch={dispatch} footer={footer}>
      <PageScroll>
        <StepQuestion {...question} />
        {children}
      </PageScroll>
    </StepPage>
  )
}
