export const milestones = {
    hiyoriyama: {
        name: '日和山',
        message: '日本の地図でいちばん低い山と同じ高さです。どんな登山も、最初の一歩から。',
    },
    'kamakura-buddha': {
        name: '鎌倉大仏',
        message: '750年以上じっと座り続けている、大仏さまの頭と同じ高さです。',
    },
    'atago-hill': {
        name: '愛宕山',
        message: '急な「出世の石段」で知られる山を登りきりました。',
    },
    'toji-pagoda': {
        name: '東寺五重塔',
        message: '京都に立つ、日本一高い木造の古塔のてっぺんに並びました。',
    },
    'kegon-falls': {
        name: '華厳の滝',
        message: '日光の名瀑を、滝つぼから落ち口まで登りきりました。',
    },
    'nachi-falls': {
        name: '那智の滝',
        message: '一段の滝としては落差日本一の滝を登りきりました。',
    },
    'tokyo-government-building': {
        name: '東京都庁第一本庁舎',
        message: '新宿にそびえる48階建て、都庁のてっぺんと同じ高さです。',
    },
    'tokyo-tower': {
        name: '東京タワー',
        message: '1958年から東京を見守ってきた塔の先端に届きました。',
    },
    daimonji: {
        name: '大文字山',
        message: '毎年8月に送り火がともる、京都の山の頂上と同じ高さです。',
    },
    'tokyo-skytree': {
        name: '東京スカイツリー',
        message: '日本一高いタワーのてっぺんと同じ高さです。',
    },
    tsukuba: {
        name: '筑波山',
        message: '日本百名山でいちばん低い山の頂上に立ちました。',
    },
    sanbe: {
        name: '三瓶山',
        message: '国引き神話で綱をつなぐ杭になった、島根の火山と同じ高さです。',
    },
    aso: {
        name: '阿蘇山',
        message: '九州の巨大カルデラにそびえる最高峰、高岳と同じ高さです。',
    },
    ishizuchi: {
        name: '石鎚山',
        message: '西日本の最高峰と同じ高さです。',
    },
    daisetsuzan: {
        name: '大雪山（旭岳）',
        message: '北海道の屋根、その最高峰と同じ高さです。',
    },
    hakusan: {
        name: '白山',
        message: '日本三霊山の一つ、花の名山と同じ高さです。',
    },
    kitadake: {
        name: '北岳',
        message: '日本で2番目に高い頂に立ちました。この上には、あと一座だけです。',
    },
    fuji: {
        name: '富士山',
        message: '日本の最高峰、富士山と同じ高さに到達しました。',
    },
    matterhorn: {
        name: 'マッターホルン',
        message: 'スイスとイタリアの国境にそびえる、岩のピラミッドの頂上です。',
    },
    'everest-base-camp': {
        name: 'エベレスト・ベースキャンプ',
        message: 'エベレスト登山隊の出発点です。空気は平地の半分ほどしかありません。',
    },
    kilimanjaro: {
        name: 'キリマンジャロ',
        message: 'アフリカ大陸の最高峰と同じ高さです。',
    },
    aconcagua: {
        name: 'アコンカグア',
        message: 'アンデスの最高峰です。これより高い山は、アジアにしかありません。',
    },
    manaslu: {
        name: 'マナスル',
        message: '1956年に日本隊が初登頂した、世界第8位の高峰と同じ高さです。',
    },
    everest: {
        name: 'エベレスト',
        message: '世界の最高峰と同じ高さです。ここから先は、空を登ります。',
    },
    'armstrong-limit': {
        name: 'アームストロング限界',
        message: '空気がとても薄く、水が体温で沸騰する高さです。',
    },
    'jaxa-balloon': {
        name: 'JAXA超薄膜高高度気球',
        message: '北海道から放たれた極薄の気球が、世界記録を打ち立てた高さです。',
    },
    'karman-line': {
        name: 'カーマン・ライン',
        message: '宇宙の入り口に到達しました。',
    },
    iss: {
        name: '国際宇宙ステーション',
        message: '約90分で地球を一周する宇宙飛行士たちと同じ高さです。',
    },
    'geostationary-orbit': {
        name: '静止軌道',
        message: 'ここの衛星は地球の自転に合わせて回るため、止まって見えます。',
    },
    moon: {
        name: '月',
        message: 'ついに月に着きました。道はこの先も、どこまでも続きます。',
    },
};
