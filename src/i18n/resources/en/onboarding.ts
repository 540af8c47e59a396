export const onboarding = {
    step: 'Step {{step}} of {{total}}',
    next: 'Next',
    begin: 'Start climbing',
    notNow: 'Not now',
    climb: {
        title: 'A minute is a metre',
        message:
            'Each minute you study lifts you one metre: out of the forest, past the snow and on into space.',
    },
    rest: {
        title: 'You never go down',
        message:
            'A 25-minute climb ends by itself in a 5-minute rest. Rest or stop early, and you keep every metre.',
    },
    alerts: {
        title: 'Put the phone away',
        message:
            'The climb goes on with the screen locked. You get two alerts and no others: when the climb ends and when the rest ends.',
    },
};
