import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { ShareScreen } from '@src/screens/ShareScreen/ShareScreen';

import { openPhone } from '../../helpers/phone';
import { renderInApp } from '../../helpers/renderInApp';
import { idOf, MINUTE, sessionOf, T0 } from '../../helpers/sessions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('@react-navigation/native', () => ({
    useNavigation: () => ({}),
    useIsFocused: () => true,
}));
jest.mock('@src/components/layout/ScreenFrame', () => ({
    ScreenFrame: ({ children }) => children,
}));

/** At 1,200 m. */
const open = async ({ deerCount = 0, hasPictures = true } = {}) => {
    const phone = await openPhone();
    const deer = (nth: number) => ({ id: idOf(nth), kindId: 'sika-deer', metAt: T0, altitudeM: 5 });
    await phone.logbook.merge(
        Array.from({ length: 48 }, (_, nth) =>
            sessionOf(nth, { encounters: nth < deerCount ? [deer(nth)] : [] }),
        ),
    );
    await renderInApp(phone, <ShareScreen />);
    if (hasPictures) fireEvent(screen.UNSAFE_getByType(Image), 'load');
    return phone;
};

const share = async () => {
    fireEvent.press(screen.getByTestId('share'));
    await waitFor(() => expect(captureRef).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByTestId('share')).toBeEnabled());
};

beforeEach(() => {
    jest.mocked(shareAsync).mockReset();
    jest.mocked(captureRef).mockReset().mockResolvedValue('/tmp/ReactNative/card.png');
});

test.each([
    ['iOS', '/tmp/ReactNative/card.png', 'file:///tmp/ReactNative/card.png'],
    ['Android', 'file:///data/cache/card.png', 'file:///data/cache/card.png'],
])('the path that %s gives reaches the sheet as a PNG file URL', async (_, path, uri) => {
    jest.mocked(captureRef).mockResolvedValue(path);
    await open();
    await share();

    const [{ current: view }, options] = jest.mocked(captureRef).mock.calls[0] as any;
    expect(view.props).toMatchObject({ testID: 'share-card', collapsable: false });
    expect(options).toEqual({ format: 'png', result: 'tmpfile', fileName: 'altitude-1200m' });
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'image/png', UTI: 'public.png' });
    expect(screen.queryByTestId('error')).toBeNull();
});

test('sharing waits for both pictures', async () => {
    await open({ deerCount: 4, hasPictures: false });
    expect(screen.getByTestId('share-card')).toHaveTextContent(/1,200 m.*Sika Deer4 times/);
    for (const picture of screen.UNSAFE_getAllByType(Image)) {
        expect(screen.getByTestId('share')).toBeDisabled();
        fireEvent(picture, 'load');
    }
    expect(screen.getByTestId('share')).toBeEnabled();
});

test('a failed capture is shown, and the next try clears it', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('out of memory'));
    await open();
    await share();
    expect(await screen.findByTestId('error')).toHaveTextContent(/could not be shared/);
    expect(shareAsync).not.toHaveBeenCalled();

    await share();
    await waitFor(() => expect(screen.queryByTestId('error')).toBeNull());
    expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a sheet that is refused is shown, and can be tried again', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing is not available'));
    await open();
    await share();
    expect(await screen.findByTestId('error')).toHaveTextContent(/could not be shared/);
    await share();
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
});

test('a sheet that hangs opens no second one, and the climb goes on beneath it', async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));
    const phone = await open();
    await act(() => phone.start());
    for (let taps = 0; taps < 2; taps++) {
        fireEvent.press(screen.getByTestId('share'));
        await act(() => phone.wait(MINUTE));
    }
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('share-card')).toHaveTextContent(/1,202 m/);
});
