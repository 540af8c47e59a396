export const alerts = {
    'climb-end': {
        title: 'Climb complete: +{{climbMinutes}} m',
        body: 'Your {{restMinutes}}-minute rest has started. Your altitude holds.',
    },
    'rest-end': {
        title: 'Rest is over',
        body: 'Start the next climb when you are ready.',
    },
    pageTitle: {
        climbing: '{{countdown}} · Climbing',
        paused: '{{countdown}} · Paused',
        resting: '{{countdown}} · Resting',
    },
};
