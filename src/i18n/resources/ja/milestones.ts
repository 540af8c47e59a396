export const milestones = {
    hiyoriyama: {
        name: '日和山',
        message: '地図に載る日本一低い山と同じ高さです。どんな登山も、最初の一歩から。',
    },
    'kamakura-buddha': {
        name: '鎌倉大仏',
        message: '750年以上も座り続けている大仏さまと、同じ高さになりました。',
    },
    'atago-hill': {
        name: '愛宕山',
        message: '急な「出世の石段」で知られる山を登りきりました。',
    },
    'toji-pagoda': {
        name: '東寺五重塔',
        message: '木造の古塔では日本一高い、京都の五重塔と肩を並べました。',
    },
    'kegon-falls': {
        name: '華厳の滝',
        message: '日光の名瀑を、滝つぼから落ち口まで登りきりました。',
    },
    'nachi-falls': {
        name: '那智の滝',
        message: '一段の落差では日本一の滝を登りきりました。',
    },
    'tokyo-government-building': {
        name: '東京都庁第一本庁舎',
        message: '新宿にそびえる48階建ての都庁と同じ高さです。',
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
        message: '国引き神話で綱をつなぎ止める杭とされた、島根の火山と同じ高さです。',
    },
    aso: {
        name: '阿蘇山',
        message: '巨大なカルデラにそびえる阿蘇の最高峰、高岳と同じ標高です。',
    },
    ishizuchi: {
        name: '石鎚山',
        message: '西日本の最高峰に立ちました。',
    },
    daisetsuzan: {
        name: '大雪山（旭岳）',
        message: '「北海道の屋根」と呼ばれる山々の、最高峰に立ちました。',
    },
    hakusan: {
        name: '白山',
        message: '日本三霊山の一つに数えられる、花の名山と同じ標高です。',
    },
    kitadake: {
        name: '北岳',
        message: '日本で2番目に高い頂に立ちました。これより高いのは、富士山だけです。',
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
        message: 'アフリカ大陸の最高峰と同じ標高です。',
    },
    aconcagua: {
        name: 'アコンカグア',
        message: 'アンデスの最高峰です。これより高い山は、アジアにしかありません。',
    },
    manaslu: {
        name: 'マナスル',
        message: '1956年に日本隊が初登頂した、世界第8位の高峰と同じ標高です。',
    },
    everest: {
        name: 'エベレスト',
        message: '世界の最高峰に立ちました。ここから先は、空を登ります。',
    },
    'armstrong-limit': {
        name: 'アームストロング限界',
        message: '空気がとても薄く、水が体温と同じ温度で沸騰してしまう高度です。',
    },
    'jaxa-balloon': {
        name: 'JAXA超薄膜高高度気球',
        message: '北海道から放たれた極薄の気球が、世界記録を打ち立てた高度です。',
    },
    'karman-line': {
        name: 'カーマン・ライン',
        message: '宇宙の入り口に到達しました。',
    },
    iss: {
        name: '国際宇宙ステーション',
        message: '約90分で地球を一周する宇宙飛行士たちと同じ高度です。',
    },
    'geostationary-orbit': {
        name: '静止軌道',
        message: 'この高度の衛星は地球の自転に合わせて回るため、地上からは止まって見えます。',
    },
    moon: {
        name: '月',
        message: 'ついに月に着きました。道はこの先も、どこまでも続きます。',
    },
};
