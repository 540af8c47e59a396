export const subjects = {
    none: '科目なし',
    add: '科目をつける',
    change: '科目を変更：{{name}}',
    forThisClimb: 'この登山の科目',
    forNextClimb: '次の登山の科目',
    field: '科目名',
    about: '数学、英語など。記録タブで科目ごとの時間がわかります。ほかの人には表示されません。',
    save: '保存',
    more_one: 'ほか{{count}}科目',
    more_other: 'ほか{{count}}科目',
    tooLong: '科目名は1行、{{most}}文字以内で入力してください。',
    unsaved: '変更を保存できませんでした。空き容量を増やして、もう一度お試しください。',
    rename: {
        hint: '名前を変更するか、ほかの科目にまとめます',
        title: '科目名を変更',
        about: '「{{name}}」のすべての登山が新しい名前になります。',
        blank: '科目名を入力してください。',
        others: 'ほかの科目にまとめることもできます。',
        join: 'まとめる',
        joining:
            'この科目の登山はすべて「{{name}}」になります。あとで分けるには、登山を1件ずつ変更する必要があります。',
    },
};
