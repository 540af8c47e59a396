export const climb = {
    tab: 'Climb',
    altitude: { onLand: 'Altitude {{altitude}}', aloft: 'Altitude {{altitude}}' },
    phase: { idle: 'Idle', climbing: 'Climbing', paused: 'Paused', resting: 'Resting' },
    detail: {
        idle: 'then a {{minutes}}-minute rest',
        climbing: 'until {{time}}',
        paused: 'your height is safe',
        resting: 'until {{time}}\naltitude holds',
    },
    announce: {
        idle: 'The timer is ready for the next climb.',
        climbing: 'The climb is under way.',
        paused: 'The climb is on hold.',
        resting: 'The climb is over. Time to rest.',
    },
    mainAction: { idle: 'Start', climbing: 'Pause', paused: 'Resume', resting: 'Next climb' },
    stop: 'Stop',
    endRest: 'End rest',
    stopPrompt: {
        title: 'Stop this climb?',
        message: 'You keep every full metre you have climbed.',
        confirm: 'Stop climb',
        cancel: 'Keep going',
    },
    today: 'Today {{duration}} · +{{meters}} m',
};
