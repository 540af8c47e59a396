export const share = {
    title: 'シェア',
    action: '画像をシェア',
    altitude: '現在の標高',
    passed: '最後に越えた目標 · {{height}}',
    mostMet: 'いちばん多く出会ったのは',
    times_one: '{{times}}回',
    times_other: '{{times}}回',
    rule: '1分の集中で、\n標高1メートル。',
    failed: '画像をシェアできませんでした。もう一度お試しください。',
};
