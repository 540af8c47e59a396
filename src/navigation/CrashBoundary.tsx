import { Component, type PropsWithChildren } from 'react';

import { reportError } from '@src/platform/crashReports/crashReports';
import { page } from '@src/platform/page/page';
import { FaultScreen } from '@src/screens/FaultScreen/FaultScreen';

/** The timer lives outside React, so drawing the screens afresh loses nothing. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
    state = { hasCrashed: false };

    static getDerivedStateFromError = () => ({ hasCrashed: true });

    componentDidCatch(error: unknown) {
        reportError(error, 'render');
    }

    retry = () => {
        page.resetAddress();
        this.setState({ hasCrashed: false });
    };

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return <FaultScreen fault="crash" onRetry={this.retry} />;
    }
}
