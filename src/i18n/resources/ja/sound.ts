export const sound = {
    title: 'サウンド',
    unavailable: '再生できません',
    mountain: '山の音',
    hint: '沢の音や鳥の声が、登るにつれて風の音に変わります。タイマーの作動中、アプリを開いている間に流れます。',
    volume: '音量',
    percent: '{{percent}}%',
    failed: '音を再生できませんでした。タイマーには影響ありません。一度オフにしてから、もう一度オンにしてください。',
};
