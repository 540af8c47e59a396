export const settings = {
    title: '設定',
    timer: {
        title: 'タイマー',
        climb: '登る時間',
        rest: '休憩時間',
        minutes: '{{minutes}}分',
        appliesNext: '変更は次の登山から反映されます。今回の時間は変わりません。',
    },
    display: {
        title: '表示',
        theme: 'テーマ',
        themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
        language: '言語',
        languages: { system: '自動', en: 'English', ja: '日本語' },
        keepAwake: '画面をつけたままにする',
        keepAwakeHint: 'タイマーの作動中、「登る」画面では消灯しません。',
    },
};
