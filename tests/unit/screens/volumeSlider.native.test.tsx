import { fireEvent, render, screen } from '@testing-library/react-native';

import { VolumeSlider } from '@src/screens/SettingsScreen/components/VolumeSlider';
import { useSound } from '@src/state/sound';
import { usePreferences } from '@src/state/usePreferences';

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@src/platform/notifier', () => ({ notifier: {} }));
jest.mock('@src/platform/crashReports', () => ({}));

const send = (event: string, value: number) =>
    fireEvent(screen.getByTestId('sound-volume'), `RNCSlider${event}`, { nativeEvent: { value } });
const volumes = () => ({
    held: useSound.getState().heldVolume,
    saved: usePreferences.getState().settings.volume,
});

test("a drag is saved when it ends, and a screen reader's step at once", () => {
    render(<VolumeSlider />);
    send('SlidingStart', 60);
    send('ValueChange', 30);
    expect(volumes()).toEqual({ held: 0.3, saved: 0.6 });
    send('SlidingComplete', 25);
    expect(volumes()).toEqual({ held: null, saved: 0.25 });

    send('ValueChange', 45);
    expect(volumes()).toEqual({ held: null, saved: 0.45 });
});
