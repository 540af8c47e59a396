export const news = {
    nextMilestone: '{{distance}} to {{name}}',
    pastTheMoon: 'Beyond the Moon',
    isNew: 'New',
    openEntry: 'Open in the Guide',
    guideTab_one: 'Guide, {{count}} new find',
    guideTab_other: 'Guide, {{count}} new finds',
    share: 'Share',
    met: 'Met {{names}}.',
    passed: 'Passed {{names}}.',
    andMore: '{{names}} and {{more}} more',
};
