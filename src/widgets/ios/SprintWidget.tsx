import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { JSX } from 'react'
import type { Scheme } from '@/constants/palette'
import type { MessageContent, SprintContent, WidgetContent } from '@/types/widget'
import type { WidgetColours } from '@/widgets/colours'

/** Both props are absent when WidgetKit renders its placeholder. */
type Props = { content?: WidgetContent; coloursByScheme?: Record<Scheme, WidgetColours> }
type FontOptions = Parameters<typeof font>[0]

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates.
 * Its body can reference only its parameters and the `@expo/ui` imports, so its helpers are nested.
 */
export function SprintWidget(props: Props, environment: WidgetEnvironment): JSX.Element {
  'widget'
  const { content, coloursByScheme } = props
  if (!content || !coloursByScheme) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Loadline</Text>
  }
  const colours = environment.colorScheme === 'dark' ? coloursByScheme.dark : coloursByScheme.light
  const isMedium = environment.widgetFamily === 'systemMedium'

  function renderText(text: string, style: FontOptions, colour: string, maxLines = 1): JSX.Element {
    const modifiers = [
      font(style),
      foregroundStyle(colour),
      lineLimit(maxLines),
      minimumScaleFactor(0.8),
    ]
    return <Text modifiers={modifiers}>{text}</Text>
  }
  const title = renderText(content.title, { textStyle: 'headline' }, colours.text, 2)
  const subtitle = renderText(content.subtitle, { textStyle: 'footnote' }, colours.muted)

  function renderSprint(sprint: SprintContent): JSX.Element {
    const dayCountFont: FontOptions = { textStyle: 'largeTitle', weight: 'bold' }
    const doneFont: FontOptions = { textStyle: 'caption', design: 'monospaced' }
    const doneLabel = renderText(sprint.doneLabel, doneFont, colours.muted)
    return (
      <VStack alignment="leading" spacing={4}>
        {title}
        {isMedium && subtitle}
        <Spacer minLength={0} />
        <HStack alignment="firstTextBaseline" spacing={4}>
          {renderText(String(sprint.daysLeft), dayCountFont, colours.text)}
          {renderText(sprint.daysLeftLabel, { textStyle: 'footnote' }, colours.muted)}
          {isMedium && <Spacer />}
          {isMedium && doneLabel}
        </HStack>
        <ProgressView
          value={sprint.donePercent / 100}
          modifiers={[progressViewStyle('linear'), tint(colours.accent)]}
        />
        {!isMedium && doneLabel}
      </VStack>
    )
  }

  function renderMessage(message: MessageContent): JSX.Element {
    const symbolNames = { noSprint: 'calendar', locked: 'lock', noData: 'arrow.clockwise' } as const
    return (
      <VStack alignment="leading" spacing={4}>
        <Image systemName={symbolNames[message.kind]} color={colours.accentText} />
        <Spacer minLength={0} />
        {title}
        {subtitle}
      </VStack>
    )
  }

  return (
    <VStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        // iOS 17 and later apply content margins themselves.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        // A widget cannot scroll, and larger text would push the bar out of the small family.
        dynamicTypeSize({ max: 'xLarge' }),
        containerBackground(colours.surface, 'widget'),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      {content.kind === 'sprint' ? renderSprint(content) : renderMessage(content)}
    </VStack>
  )
}
