export const sound = {
    title: 'Sound',
    unavailable: 'No sound',
    mountain: 'Mountain sound',
    hint: 'A stream and birds, then wind as you climb. Plays while the timer runs and the app is in front.',
    volume: 'Volume',
    percent: '{{percent}}%',
    failed: 'The sound could not be played. The timer is not affected. Switch the sound off and on to try again.',
};
