export const alertChannels = {
    'climb-end': {
        name: '登りの終了',
        description: 'アプリを離れている間に登りが終わると、休憩の開始をお知らせします。',
    },
    'rest-end': {
        name: '休憩の終了',
        description: '休憩が終わるとお知らせします。',
    },
    startNextClimb: '次の登りを始める',
};
