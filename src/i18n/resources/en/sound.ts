export const sound = {
    title: 'Sound',
    unavailable: 'No sound',
    chime: 'Chime',
    chimePhoneHint:
        'Rings when a climb or a rest ends with the app in front, at the phone’s media volume. Not heard in silent or vibrate mode.',
    chimeBrowserHint: 'Rings when a climb or a rest ends with this page in sight.',
    mountain: 'Mountain sound',
    phoneHint:
        'A stream and birds, then wind as you climb. Plays while the timer runs and the app is in front. Not heard in silent or vibrate mode.',
    browserHint:
        'A stream and birds, then wind as you climb. Plays while the timer runs, also when this tab is hidden.',
    volume: 'Mountain volume',
    volumeFixed: 'This browser leaves the volume to the device’s buttons.',
    percent: '{{percent}}%',
    failed: 'The sound could not be played. The timer is not affected. Switch the sound off and on to try again.',
};
