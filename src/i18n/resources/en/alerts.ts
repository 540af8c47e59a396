export const alerts = {
    'climb-end': {
        title: 'Climb complete: +{{meters}} m',
        body: 'You reached {{altitude}}. Rest until {{time}}.',
        passed: 'Milestone: {{name}}',
        met: 'Met on the way: {{names}}',
    },
    'rest-end': {
        title: 'Rest is over',
        body: 'Start the next climb when you are ready.',
    },
    test: {
        title: 'Test alert',
        body: 'The end of a climb will reach you like this.',
    },
    // A lock screen may keep a stage past its end, so each names its time.
    status: {
        climbing: { headline: 'Climbing to {{altitude}}', detail: 'Until {{time}}' },
        paused: { headline: 'Paused at {{altitude}}', detail: '{{countdown}} left' },
        resting: { headline: 'Reached {{altitude}}', detail: 'Rest until {{time}}' },
        idle: { headline: 'Reached {{altitude}}', detail: 'Rest is over' },
    },
};
