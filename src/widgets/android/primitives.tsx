import type { JSX } from 'react'
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget'
import { SPACE } from '@/constants/layout'
import { TYPE, type TypeName } from '@/constants/typography'
import type { MessageContent } from '@/types/widget'
import type { HexColour, WidgetColours } from '@/widgets/colours'

const BAR_HEIGHT = 8
const ICON_SIZE = 24

const ICON_SHAPES: Record<MessageContent['kind'], string> = {
  noSprint: '<rect x="4" y="5" width="16" height="15" rx="3"/><path d="M4 10h16M9 3v4M15 3v4"/>',
  locked: '<rect x="5" y="11" width="14" height="10" rx="3"/><path d="M8 11V7a4 4 0 0 1 8 0v4"/>',
  noData: '<path d="M20 13a8 8 0 1 1 -2.3 -6.6L20 9M20 4v5h-5"/>',
}

type LabelProps = { text: string; type: TypeName; colour: HexColour; maxLines?: number }

export function Label({ text, type, colour, maxLines = 1 }: LabelProps): JSX.Element {
  const { fontFamily, fontSize } = TYPE[type]
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget is rendered to a fixed-size bitmap, which would clip scaled text.
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color: colour }}
    />
  )
}

export function Spacer(): JSX.Element {
  return <FlexWidget style={{ flex: 1 }} />
}

type ProgressBarProps = { percent: number; colours: WidgetColours }

export function ProgressBar({ percent, colours }: ProgressBarProps): JSX.Element {
  const shape = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 }
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        marginVertical: SPACE.xs,
        backgroundColor: colours.border,
      }}
    >
      <FlexWidget style={{ ...shape, width: 0, flex: percent, backgroundColor: colours.accent }} />
      <FlexWidget style={{ ...shape, width: 0, flex: 100 - percent }} />
    </FlexWidget>
  )
}

type MessageIconProps = { kind: MessageContent['kind']; colour: HexColour }

export function MessageIcon({ kind, colour }: MessageIconProps): JSX.Element {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none"
    stroke="${colour}" stroke-width="2" stroke-linecap="round">${ICON_SHAPES[kind]}</svg>`
  return <SvgWidget svg={svg} style={{ width: ICON_SIZE, height: ICON_SIZE }} />
}
