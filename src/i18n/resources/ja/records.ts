export const records = {
    tab: '記録',
    openShare: '標高をシェア',
    minutes: '{{minutes}}分',
    hours: '{{hours}}時間{{minutes}}分',
    span: '{{from}}〜{{to}}',
    week: { current: '今週', unit: '日ごとの時間（分）', earlier: '前の週', later: '次の週' },
    month: { current: '今月', unit: '週ごとの時間（分）', earlier: '前の月', later: '次の月' },
    trend: { title: '過去30日間', unit: '1日の終わりの標高' },
    start: '{{date}} {{time}}',
    chartValue: '{{when}}：{{value}}',
    list: '登山の履歴',
    outcome: { underWay: '進行中', completed: '完了', stopped: '途中で終了', unfinished: '未完了' },
    empty: {
        title: '最初の登山がここに表示されます。',
        message: '1分集中するごとに、1 m登ります。',
        action: 'タイマーへ',
    },
    delete: {
        label: '{{when}}の登山を削除',
        title: 'この登山を削除しますか？',
        message:
            '{{when}}の{{minutes}}分を、日・週・月の合計から除きます。標高と出会いの記録はそのまま残ります。この操作は取り消せません。',
        confirm: '削除する',
        failed: '変更を保存できなかったため、削除していません。空き容量を増やして、もう一度お試しください。',
    },
    readFailed: '記録の一部を読み込めませんでした。',
};
