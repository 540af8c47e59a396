export const news = {
    nextMilestone: '{{distance}} to {{name}}',
    pastTheMoon: 'Beyond the Moon',
    isNew: 'New',
    openEntry: 'Open in the Guide',
    share: 'Share',
    met: 'Met {{names}}.',
    passed: 'Passed {{names}}.',
    andMore: '{{names}} and {{more}} more',
};
