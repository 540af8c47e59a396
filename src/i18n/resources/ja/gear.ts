export const gear = {
    title: '装備',
    progress: '{{total}}点中{{unlocked}}点を入手済み。登るほど装備が増えていきます。',
    standing: {
        unlocked: '{{height}}で入手済み',
        locked: '{{height}}で手に入ります',
        premium: '{{height}}・購入が必要',
    },
    freeLimit:
        '{{height}}より上の装備には、買い切りの購入が必要です。登山・発見・マイルストーンに制限はありません。',
    names: {
        'trail-shoes': '登山靴',
        'water-bottle': '水筒',
        backpack: 'ザック',
        'trekking-poles': 'トレッキングポール',
        headlamp: 'ヘッドランプ',
        'rain-shell': 'レインウェア',
        'ice-axe': 'ピッケル',
        crampons: 'アイゼン',
        'down-suit': 'ダウンスーツ',
        'oxygen-mask': '酸素マスク',
        'pressure-suit': '与圧服',
        'space-helmet': '宇宙ヘルメット',
    },
};
