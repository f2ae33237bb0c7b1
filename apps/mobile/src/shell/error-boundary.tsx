import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Component, type ReactNode } from 'react'
import { MonitorContext, type Monitor } from '../state/monitor'
import { Button } from '../ui/button'
import { EmptyState } from '../ui/empty-state'

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  static override contextType = MonitorContext
  override state = { failed: false }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true }
  }

  override componentDidCatch(error: Error): void {
    const monitor = this.context as Monitor
    monitor.report(error)
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return (
      <EmptyState
        icon={CircleAlert}
        title="This screen stopped working"
        message="Your scans are safe on this device. If it happens again, close the app and open it once more."
        action={<Button label="Try again" onPress={() => this.setState({ failed: false })} />}
      />
    )
  }
}
