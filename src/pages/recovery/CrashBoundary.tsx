import { Component, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { DangerIcon, Refresh2Icon } from '../../components/icons';
import { RecoveryScreen } from './RecoveryScreen';

interface State {
  hasCrashed: boolean;
}

/** Shows a recovery screen when a descendant throws while rendering, and remounts it on request. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <RecoveryScreen
        icon={DangerIcon}
        title="Something went wrong"
        message="This screen stopped working. If it happens again, tell your administrator what you were doing."
        dataNotice={{
          title: 'Your reports are safe',
          message: 'Drafts and sealed reports stay saved on this phone.',
        }}
        actions={
          <Button
            label="Restart Vendseal"
            icon={Refresh2Icon}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        }
      />
    );
  }
}
