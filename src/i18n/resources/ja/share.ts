export const share = {
    title: 'シェア',
    action: '画像をシェア',
    altitude: '到達高度',
    passed: '最後に越えた目標',
    mostMet: 'いちばん多い出会い',
    times_one: '{{times}}回',
    times_other: '{{times}}回',
    rule: '1分 = 1 m',
    spans: { day: '今日', week: '今週', all: '累計' },
    time: {
        day: '今日 {{time}} · +{{meters}} m',
        week: '今週 {{time}} · +{{meters}} m',
        all: '累計 {{time}}',
    },
    showSubjects: '科目を表示する',
    failed: '画像をシェアできませんでした。もう一度お試しください。',
};
