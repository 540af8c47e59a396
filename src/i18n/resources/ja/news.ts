export const news = {
    nextMilestone: '{{name}}まで {{distance}}',
    pastTheMoon: '月のその先へ',
    isNew: '初発見',
    openEntry: '図鑑で見る',
    guideTab_one: '図鑑、未読{{count}}種',
    guideTab_other: '図鑑、未読{{count}}種',
    share: 'シェア',
    met: '{{names}}に出会いました。',
    passed: '{{names}}に到達しました。',
    andMore: '{{names}}ほか{{more}}件',
};
