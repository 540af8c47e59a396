export const backup = {
    title: 'バックアップ',
    about: '登山の記録と設定をファイルに保存したり、別の端末から引き継いだりできます。読み込んだ記録は今の記録と統合され、どちらかで削除した登山は削除されたままになります。',
    export: 'バックアップを書き出す',
    import: 'バックアップを読み込む',
    progress: '読み込み中…{{percent}}%',
    nothingNew: '新しい登山はありませんでした',
    outcomes: {
        added_one: '新しい登山を{{climbs}}件読み込みました',
        added_other: '新しい登山を{{climbs}}件読み込みました',
        alreadyHere_one: '{{climbs}}件はすでに記録されています。',
        alreadyHere_other: '{{climbs}}件はすでに記録されています。',
        staysDeleted_one: '削除済みの{{climbs}}件は、削除されたままです。',
        staysDeleted_other: '削除済みの{{climbs}}件は、削除されたままです。',
        deletedNow_one:
            'ファイルで削除済みの{{climbs}}件を、この端末でも削除しました。標高は変わりません。',
        deletedNow_other:
            'ファイルで削除済みの{{climbs}}件を、この端末でも削除しました。標高は変わりません。',
    },
    added: '標高が{{meters}} m上がりました。',
    addedNothing: '新しく加わる高さはありませんでした。',
    exportFailed:
        'バックアップを保存できませんでした。空き容量を確保して、もう一度お試しください。',
    parts: {
        whole: '内容',
        id: 'ID',
        state: '状態',
        startedAt: '開始時刻',
        endedAt: '終了時刻',
        utcOffsetMinutes: 'タイムゾーン',
        plannedMinutes: '予定の長さ',
        creditedMinutes: '登った時間',
        backgroundMinutesCredited: 'アプリを離れていた時間',
        deleted: '削除の有無',
        subject: '科目',
        stretches: '登山と一時停止の時刻',
        encounters: '出会いの記録',
    },
    problems: {
        tooLarge: 'ファイルが大きすぎます（上限は100 MB）。記録は変更していません。',
        empty: 'ファイルが空です。もう一度書き出してください。記録は変更していません。',
        cutOff: 'ファイルが途中で切れています。コピーか書き出しをやり直してください。記録は変更していません。',
        notJson: 'JSON形式ではないため、読み込めません。記録は変更していません。',
        notABackup: 'このアプリのバックアップではありません。記録は変更していません。',
        newerVersion:
            '新しいバージョンのバックアップです。アプリを更新してください。記録は変更していません。',
        invalidSession:
            '{{climb}}件目の登山の「{{part}}」に誤りがあります。記録は変更していません。',
        storage: '記録を保存できませんでした。空き容量を確保して、もう一度読み込んでください。',
        unreadable: 'ファイルを開けませんでした。選び直してください。記録は変更していません。',
    },
};
