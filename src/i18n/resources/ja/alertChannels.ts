export const alertChannels = {
    'climb-end': {
        name: '登山の終了',
        description: 'アプリを離れている間に登山が終わると、休憩の開始をお知らせします。',
    },
    'rest-end': {
        name: '休憩の終了',
        description: '休憩が終わるとお知らせします。',
    },
    status: {
        name: 'ロック画面のタイマー',
        description: '今の状態と終了時刻を、音を鳴らさずに表示します。',
    },
    startNextClimb: '次の登山を始める',
};
