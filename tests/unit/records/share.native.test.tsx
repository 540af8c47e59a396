import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { ShareScreen } from '@src/screens/ShareScreen/ShareScreen';

let mockFinds = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.mock('@src/components/layout/ScreenFrame', () => ({
    ScreenFrame: ({ children }) => children,
}));
jest.mock('@src/data/history/useFinds', () => ({ useFinds: () => ({ data: mockFinds }) }));
jest.mock('@src/state/useClimbStore', () => ({
    useClimbStore: (select) => select({ timer: { historyMeters: 1200, finished: [], run: null } }),
}));

const open = () => {
    const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
    render(
        <QueryClientProvider client={client}>
            <ShareScreen />
        </QueryClientProvider>,
    );
};

const share = async () => {
    fireEvent.press(screen.getByTestId('share'));
    await waitFor(() => expect(captureRef).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByTestId('share')).toBeEnabled());
};

beforeEach(() => {
    mockFinds = new Map();
    jest.mocked(shareAsync).mockReset();
    jest.mocked(captureRef).mockReset().mockResolvedValue('/tmp/ReactNative/card.png');
});

test.each([
    ['iOS', '/tmp/ReactNative/card.png', 'file:///tmp/ReactNative/card.png'],
    ['Android', 'file:///data/cache/card.png', 'file:///data/cache/card.png'],
])('the path that %s gives reaches the sheet as a PNG file URL', async (_, path, uri) => {
    jest.mocked(captureRef).mockResolvedValue(path);
    open();
    await share();

    const [{ current: view }, options] = jest.mocked(captureRef).mock.calls[0] as any;
    expect(view.props).toMatchObject({ testID: 'share-card', collapsable: false });
    expect(options).toEqual({ format: 'png', result: 'tmpfile', fileName: 'altitude-1200m' });
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'image/png', UTI: 'public.png' });
    expect(screen.queryByTestId('error')).toBeNull();
});

test("sharing waits for the kind's picture", () => {
    mockFinds = new Map([['sika-deer', { count: 4, firstMetAt: 1 }]]);
    open();
    expect(screen.getByTestId('share-card')).toHaveTextContent(/1,200 m.*Sika Deer4 times/);
    expect(screen.getByTestId('share')).toBeDisabled();
    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    expect(screen.getByTestId('share')).toBeEnabled();
});

test('a failed capture is shown, and the next try clears it', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('out of memory'));
    open();
    await share();
    expect(await screen.findByTestId('error')).toHaveTextContent(/could not be shared/);
    expect(shareAsync).not.toHaveBeenCalled();

    await share();
    await waitFor(() => expect(screen.queryByTestId('error')).toBeNull());
    expect(shareAsync).toHaveBeenCalledTimes(1);
});
