import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ScreenHeader } from '../components/header/ScreenHeader';
import { StateMessage } from '../components/states/StateMessage';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';

interface State {
  hasError: boolean;
}

/** React logs the caught error to the console. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <Screen header={<ScreenHeader title="Tagbeam" />}>
        <StateMessage
          icon="alert-circle-outline"
          title="This screen could not be shown"
          description="Your templates and settings are safe. If it keeps happening, tell your administrator."
        >
          <Button label="Start again" onPress={() => this.setState({ hasError: false })} />
        </StateMessage>
      </Screen>
    );
  }
}
