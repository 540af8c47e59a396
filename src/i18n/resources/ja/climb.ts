export const climb = {
    tab: '登る',
    altitude: { onLand: '標高 {{altitude}}', aloft: '高度 {{altitude}}' },
    phase: { idle: '出発前', climbing: '登山中', paused: '一時停止中', resting: '休憩中' },
    detail: {
        idle: 'そのあと{{minutes}}分休憩',
        climbing: '{{time}}まで',
        paused: '高さはそのまま',
        resting: '{{time}}まで\n高さはそのまま',
    },
    announce: {
        idle: '次の登山を始められます。',
        climbing: '登り始めました。',
        paused: '登山を一時停止しました。',
        resting: '登山が終わりました。休憩しましょう。',
    },
    mainAction: { idle: 'スタート', climbing: '一時停止', paused: '再開', resting: '次の登山' },
    stop: '終了',
    endRest: '休憩を終了',
    stopPrompt: {
        title: 'この登山を終了しますか？',
        message: 'ここまでに登った高さは、そのまま残ります。',
        confirm: '終了する',
        cancel: '続ける',
    },
    today: '今日 {{duration}} · +{{meters}} m',
};
