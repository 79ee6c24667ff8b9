import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface State {
  crash?: { error: unknown };
}

/** Goes around the screens and inside the providers, so that the library and the theme outlive a crash. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen error={crash.error} onLeave={() => this.setState({ crash: undefined })} />;
  }
}
