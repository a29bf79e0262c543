import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, createContext, type ReactNode } from 'react'
import type { CrashReporter } from '@/types/device'
import { FullScreenMessage } from './FullScreenMessage'

type Props = { crashReporter: CrashReporter | null; children: ReactNode }
type State = { crashed: boolean; recovered: boolean }

/** True after a crash, so that navigation starts afresh and not from the link that crashed. */
export const RecoveredContext = createContext(false)

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { crashed: false, recovered: false }

  static getDerivedStateFromError(): Partial<State> {
    return { crashed: true }
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter?.recordError(error)
  }

  override render(): ReactNode {
    if (!this.state.crashed) {
      return <RecoveredContext value={this.state.recovered}>{this.props.children}</RecoveredContext>
    }
    return (
      <FullScreenMessage
        icon={TriangleAlert}
        title="Something went wrong"
        text="Loadline could not draw that screen. Your saved plans are safe."
        action={{
          label: 'Back to Dashboard',
          onPress: () => this.setState({ crashed: false, recovered: true }),
        }}
      />
    )
  }
}
