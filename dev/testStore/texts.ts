import { i18n } from '@src/i18n';

const english = {
    title: 'Test store',
    about: 'This build uses a test store. No money is charged.',
    outcome: 'Answer to Buy',
    approve: 'Approve',
    decline: 'Decline',
    cancel: 'Cancel',
    declined: 'The test store declined the payment.',
};

const japanese: typeof english = {
    title: 'テストストア',
    about: 'このビルドはテスト用のストアを使います。料金はかかりません。',
    outcome: '購入時の応答',
    approve: '承認',
    decline: '拒否',
    cancel: '中止',
    declined: 'テストストアが支払いを拒否しました。',
};

export const testStoreTexts = () => (i18n.language === 'ja' ? japanese : english);
