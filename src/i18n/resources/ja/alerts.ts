export const alerts = {
    'climb-end': {
        title: '登りきりました：+{{meters}} m',
        body: '{{altitude}}に到達。{{time}}まで休憩です。',
        passed: '目標を通過：{{name}}',
        met: '道中の出会い：{{names}}',
    },
    'rest-end': {
        title: '休憩が終わりました',
        body: '準備ができたら、次の登山を始めましょう。',
    },
    test: {
        title: 'テスト通知',
        body: '登山が終わると、このようにお知らせします。',
    },
    status: {
        climbing: { headline: '{{altitude}}を目指して登山中', detail: '{{time}}まで' },
        paused: { headline: '{{altitude}}で一時停止中', detail: '残り{{countdown}}' },
        resting: { headline: '{{altitude}}に到達', detail: '{{time}}まで休憩' },
        idle: { headline: '{{altitude}}に到達', detail: '休憩が終わりました' },
    },
};
