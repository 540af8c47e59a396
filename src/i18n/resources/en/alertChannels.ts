export const alertChannels = {
    'climb-end': {
        name: 'End of a climb',
        description: 'Tells you to rest when a climb ends while you are away from the app.',
    },
    'rest-end': {
        name: 'End of a rest',
        description: 'Tells you when your rest is over.',
    },
    status: {
        name: 'Timer on the lock screen',
        description: 'Shows the phase and when it ends, without a sound.',
    },
    startNextClimb: 'Start next climb',
};
