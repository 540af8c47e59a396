export const news = {
    nextMilestone: '{{name}}まで {{distance}}',
    pastTheMoon: '月のその先へ',
    isNew: '初発見',
    openEntry: '図鑑で見る',
    share: 'シェア',
    met: '{{names}}に出会いました。',
    passed: '{{names}}に到達しました。',
    andMore: '{{names}}ほか{{more}}件',
};
