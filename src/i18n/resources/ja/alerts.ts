export const alerts = {
    'climb-end': {
        title: '登りきりました：+{{climbMinutes}} m',
        body: '{{restMinutes}}分の休憩が始まりました。標高はそのままです。',
    },
    'rest-end': {
        title: '休憩が終わりました',
        body: '準備ができたら、次の登山を始めましょう。',
    },
    pageTitle: {
        climbing: '{{countdown}} · 登山中',
        paused: '{{countdown}} · 一時停止中',
        resting: '{{countdown}} · 休憩中',
    },
};
