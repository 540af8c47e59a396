export const ridge = {
    tab: '稜線',
    invitation: 'サインインすると、近くを登る人の灯りと、あなたの順位が見られます。',
    caption: '標高の近い人たち。輝く灯りは登山中です。',
    loading: '灯りを探しています…',
    unavailable: '稜線を表示できません',
    light: { still: '{{name}}、{{altitude}}', climbing: '{{name}}、{{altitude}}、登山中' },
    ownName: '{{name}}（あなた）',
    ownAltitude: 'あなた・{{altitude}}',
    alone: {
        title: '稜線にいるのは、あなただけです',
        message: 'この7日間に登った人は、ほかにいません。誰かが登ると、ここに灯りがともります。',
    },
    updated: {
        offline: '接続できません',
        failed: '更新できませんでした',
        today: '最終更新 {{time}}',
        earlier: '最終更新 {{day}} {{time}}',
    },
    rankings: {
        title: 'ランキング',
        scopes: { cumulative: '累計', week: '今週', day: '今日' },
        measures: { cumulative: '標高', week: '今週登った高さ', day: '今日登った高さ' },
        own: 'あなたの順位',
        place: '{{rank}}位',
        turnover: '上位100人です。「今日」は日本時間の0時、「今週」は月曜の0時に切り替わります。',
        empty: {
            cumulative: 'まだ誰も登っていません。一番乗りを目指しましょう。',
            week: '今週はまだ誰も登っていません。一番乗りを目指しましょう。',
            day: '今日はまだ誰も登っていません。一番乗りを目指しましょう。',
        },
    },
};
