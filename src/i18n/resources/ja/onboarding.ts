export const onboarding = {
    step: 'ステップ {{step}} / {{total}}',
    next: '次へ',
    begin: 'はじめる',
    notNow: 'あとで',
    climb: {
        title: '1分で、1メートル',
        message: '1分勉強するたびに、標高が1 m上がります。森を抜け、雪山を越えて、やがて宇宙へ。',
    },
    rest: {
        title: '標高は下がりません',
        message:
            '25分登ると、自動で5分の休憩に入ります。休んでも途中でやめても、登った高さは残ります。',
    },
    alerts: {
        title: 'スマホは置いたままで',
        message:
            '画面をロックしても登山は続きます。通知は、登山の終わりと休憩の終わりの2回だけです。',
    },
};
