import { fireEvent, screen } from '@testing-library/react-native';

import { VolumeSlider } from '@src/screens/SettingsScreen/components/VolumeSlider';

import { openPhone } from '../../helpers/phone';
import { renderInApp } from '../../helpers/renderInApp';

let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
    phone = await openPhone();
    await renderInApp(phone, <VolumeSlider />);
});

const send = (event: string, value: number) =>
    fireEvent(screen.getByTestId('sound-volume'), `RNCSlider${event}`, { nativeEvent: { value } });
const volumes = () => ({
    held: phone.sound.view.getState().heldVolume,
    saved: phone.settings.view.getState().volume,
});

test("a drag is saved when it ends, and a screen reader's step at once", () => {
    send('SlidingStart', 60);
    send('ValueChange', 30);
    expect(volumes()).toEqual({ held: 0.3, saved: 0.6 });
    send('SlidingComplete', 25);
    expect(volumes()).toEqual({ held: null, saved: 0.25 });

    send('ValueChange', 45);
    expect(volumes()).toEqual({ held: null, saved: 0.45 });
});
