export const records = {
    tab: 'Records',
    openShare: 'Share my altitude',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
    span: '{{from}} – {{to}}',
    week: {
        current: 'This week',
        unit: 'Minutes per day',
        earlier: 'Previous week',
        later: 'Next week',
    },
    month: {
        current: 'This month',
        unit: 'Minutes per week',
        earlier: 'Previous month',
        later: 'Next month',
    },
    trend: { title: 'Last 30 days', unit: 'Altitude at the end of each day' },
    start: '{{date}}, {{time}}',
    chartValue: '{{when}}: {{value}}',
    list: 'Climbs',
    outcome: {
        underWay: 'Under way',
        completed: 'Completed',
        stopped: 'Stopped',
        unfinished: 'Unfinished',
    },
    empty: {
        title: 'Your first climb will appear here.',
        message: 'A minute of focus is a metre.',
        action: 'Go to the timer',
    },
    delete: {
        label: 'Delete the climb of {{when}}',
        title: 'Delete this climb?',
        message:
            'Its {{minutes}} min ({{when}}) will leave your daily, weekly and monthly totals. Your height stays the same, and so does everything you met. This cannot be undone.',
        confirm: 'Delete',
        failed: 'The climb is still there, because the change could not be saved. Free some storage and try again.',
    },
    readFailed: 'Some of your records could not be read.',
};
