import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppContext } from '@src/hooks/useApp';

/** Draws a part of the app as Root would, on a phone from `openPhone`. */
export const renderInApp = async ({ app, wait }, element: ReactElement) => {
    render(
        <AppContext value={app}>
            <QueryClientProvider client={app.queryClient}>{element}</QueryClientProvider>
        </AppContext>,
    );
    await act(() => wait(0));
};
