export const share = {
    title: 'Share',
    action: 'Share image',
    altitude: 'My altitude',
    passed: 'highest milestone',
    mostMet: 'met most often',
    times_one: 'once',
    times_other: '{{times}} times',
    rule: '1 minute = 1 m',
    spans: { day: 'Today', week: 'This week', all: 'All time' },
    time: {
        day: 'Today {{time}} · +{{meters}} m',
        week: 'This week {{time}} · +{{meters}} m',
        all: '{{time}} of focus',
    },
    showSubjects: 'Show my subjects',
    failed: 'The image could not be shared. Try again.',
};
