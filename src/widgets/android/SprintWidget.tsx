import type { JSX } from 'react'
import {
  FlexWidget,
  type FlexWidgetStyle,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget'
import { RADIUS, SPACE } from '@/constants/layout'
import type { MessageContent, SprintContent, WidgetContent } from '@/types/widget'
import { WIDGET_COLOURS, type WidgetColours } from '@/widgets/colours'
import { Label, MessageIcon, ProgressBar, Spacer } from './primitives'

// react-native-android-widget calls components as plain functions. They cannot use hooks or
// fragments, or return null.

type Props<Content> = { content: Content; colours: WidgetColours; isWide: boolean; isTall: boolean }

// Cell sizes vary by launcher and widgets are resizable, so the layout depends on the actual size.
const WIDE_MIN_WIDTH_DP = 240
const TALL_MIN_HEIGHT_DP = 170

const FILL_PARENT: FlexWidgetStyle = { width: 'match_parent', height: 'match_parent' }
const COLUMN: FlexWidgetStyle = { flexDirection: 'column' }
const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: SPACE.xs,
}

function SprintLayout({ content, colours, isWide, isTall }: Props<SprintContent>): JSX.Element {
  const doneLabel = <Label text={content.doneLabel} type="figure" colour={colours.muted} />
  return (
    <FlexWidget style={FILL_PARENT}>
      <Label
        text={content.title}
        type={isWide && isTall ? 'cardTitle' : 'strong'}
        colour={colours.text}
        maxLines={isTall ? 2 : 1}
      />
      {isWide && <Label text={content.subtitle} type="support" colour={colours.muted} />}
      <Spacer />
      <FlexWidget style={isTall && !isWide ? COLUMN : ROW}>
        <Label
          text={String(content.daysLeft)}
          type={isTall ? 'stat' : 'sheetTitle'}
          colour={colours.text}
        />
        <Label text={content.daysLeftLabel} type="support" colour={colours.muted} />
        {isWide && <Spacer />}
        {isWide && doneLabel}
      </FlexWidget>
      <ProgressBar percent={content.donePercent} colours={colours} />
      {!isWide && doneLabel}
    </FlexWidget>
  )
}

function MessageLayout({ content, colours, isWide }: Props<MessageContent>): JSX.Element {
  return (
    <FlexWidget style={FILL_PARENT}>
      <MessageIcon kind={content.kind} colour={colours.accentText} />
      <Spacer />
      <Label
        text={content.title}
        type={isWide ? 'cardTitle' : 'strong'}
        colour={colours.text}
        maxLines={2}
      />
      <Label text={content.subtitle} type="support" colour={colours.muted} />
    </FlexWidget>
  )
}

function SprintWidget({ content, ...layoutProps }: Props<WidgetContent>): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        ...FILL_PARENT,
        padding: layoutProps.isTall ? SPACE.lg : SPACE.md,
        borderRadius: RADIUS.sheet,
        backgroundColor: layoutProps.colours.surface,
      }}
    >
      {content.kind === 'sprint' ? (
        <SprintLayout content={content} {...layoutProps} />
      ) : (
        <MessageLayout content={content} {...layoutProps} />
      )}
    </FlexWidget>
  )
}

/** Renders both colour schemes, so that the launcher can switch between them without the app. */
export function renderSprintWidget(
  content: WidgetContent,
  { width, height }: WidgetInfo,
): WidgetRepresentation {
  const props = {
    content,
    isWide: width >= WIDE_MIN_WIDTH_DP,
    isTall: height >= TALL_MIN_HEIGHT_DP,
  }
  return {
    light: <SprintWidget {...props} colours={WIDGET_COLOURS.light} />,
    dark: <SprintWidget {...props} colours={WIDGET_COLOURS.dark} />,
  }
}
