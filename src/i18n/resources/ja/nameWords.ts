const ADJECTIVES = `
    Able:腕利きの Active:活発な Agile:機敏な Airy:軽やかな Alert:目ざとい
    Alpine:高山の Amber:琥珀の Arctic:北極の Astral:星界の Autumn:秋の
    Azure:空色の Balmy:うららかな Beaming:にこやかな Bold:大胆な Bouncy:はずむ
    Brave:勇敢な Breezy:そよ風の Bright:明るい Brisk:きびきび Calm:穏やかな
    Candid:率直な Careful:慎重な Caring:世話好き Cedar:杉林の Cheery:陽気な
    Civil:律儀な Classic:古風な Cloudy:雲間の Coastal:海辺の Cobalt:瑠璃色の
    Coral:珊瑚の Cosmic:宇宙の Cozy:ぬくぬく Crimson:真紅の Crisp:さわやか
    Crystal:水晶の Curious:知りたがり Dapper:おしゃれな Daring:果敢な Dashing:颯爽たる
    Devoted:ひたむきな Dreamy:夢見る Early:早起き Earnest:真面目な Emerald:翠玉の
    Fabled:伝説の Fearless:恐れぬ Festive:お祭り Fleet:俊足の Floral:花咲く
    Focused:一途な Forest:森の Friendly:気さくな Frosty:霜夜の Gallant:凛々しい
    Gentle:優しい Glad:ごきげん Gleaming:きらめく Glowing:ほの光る Golden:金色の
    Graceful:優雅な Grand:堂々たる Happy:幸せな Hardy:丈夫な Hearty:元気な
    Helpful:頼れる Heroic:英雄の Highland:高原の Honest:正直な Hopeful:希望の
    Humble:謙虚な Indigo:藍色の Jade:翡翠の Jaunty:軽快な Jolly:愉快な
    Jovial:朗らかな Joyful:喜びの Keen:熱心な Kind:親切な Leafy:若葉の
    Lively:にぎやか Lofty:気高い Loyal:忠実な Lucky:幸運の Lunar:月の
    Maple:もみじの Meadow:草原の Mellow:まったり Merry:楽しい Mighty:力持ち
    Mindful:気配り Misty:霧の Modest:控えめな Moonlit:月夜の Mossy:苔庭の
    Neat:几帳面な Nimble:身軽な Noble:高貴な Opal:虹色の Patient:粘り強い
    Peaceful:平和な Playful:おちゃめな Plucky:負けん気 Polar:極地の Polite:丁寧な
    Quick:すばやい Quiet:静かな Radiant:まばゆい Rapid:快速の Roaming:さすらう
    Serene:のどかな Silver:銀色の Sincere:誠実な Smiling:ほほえむ Snowy:雪の
    Solar:太陽の Spirited:威勢のいい Spry:はつらつ Starry:星空の Steady:着実な
    Sunny:日なたの Swift:疾風の Tidy:きれい好き Tranquil:安らかな Trusty:頼もしい
    Upbeat:前向きな Valiant:勇ましい Vivid:鮮やかな Winter:冬の Wise:賢い
`;

const ANIMALS = `
    Alpaca:アルパカ Antelope:レイヨウ Auk:ウミスズメ Avocet:ソリハシシギ Axolotl:ウーパールーパー
    Badger:アナグマ Bison:バイソン Bluebird:ルリツグミ Bobcat:ボブキャット Bunting:ホオジロ
    Canary:カナリア Caracal:カラカル Cardinal:コウカンチョウ Caribou:カリブー Chamois:シャモア
    Cheetah:チーター Chipmunk:シマリス Cicada:セミ Condor:コンドル Crane:ツル
    Cricket:コオロギ Curlew:ダイシャクシギ Deer:シカ Dolphin:イルカ Dormouse:ヤマネ
    Dove:ハト Dunlin:ハマシギ Eagle:ワシ Egret:シラサギ Eland:エランド
    Elk:エルク Ermine:オコジョ Falcon:ハヤブサ Fennec:フェネック Finch:フィンチ
    Firefly:ホタル Flamingo:フラミンゴ Fox:キツネ Gazelle:ガゼル Gecko:ヤモリ
    Giraffe:キリン Grebe:カイツブリ Guanaco:グアナコ Gull:カモメ Hamster:ハムスター
    Hare:ノウサギ Harrier:チュウヒ Hawk:タカ Hedgehog:ハリネズミ Heron:アオサギ
    Hoopoe:ヤツガシラ Ibex:アイベックス Ibis:トキ Iguana:イグアナ Impala:インパラ
    Jaguar:ジャガー Jay:カケス Kangaroo:カンガルー Kestrel:チョウゲンボウ Kite:トビ
    Koala:コアラ Lapwing:タゲリ Lark:ヒバリ Leopard:ヒョウ Linnet:ヒワ
    Lion:ライオン Llama:リャマ Lynx:オオヤマネコ Macaw:コンゴウインコ Magpie:カササギ
    Marlin:カジキ Marmot:マーモット Marten:テン Meerkat:ミーアキャット Merlin:マーリン
    Moose:ヘラジカ Narwhal:イッカク Nuthatch:ゴジュウカラ Ocelot:オセロット Okapi:オカピ
    Orca:シャチ Oriole:オリオール Oryx:オリックス Osprey:ミサゴ Otter:カワウソ
    Owl:フクロウ Pelican:ペリカン Penguin:ペンギン Petrel:ウミツバメ Pika:ナキウサギ
    Pipit:タヒバリ Plover:チドリ Puffin:パフィン Puma:ピューマ Quail:ウズラ
    Quokka:クオッカ Rabbit:ウサギ Raven:ワタリガラス Reindeer:トナカイ Robin:コマドリ
    Salmon:サケ Seal:アザラシ Serow:カモシカ Sparrow:スズメ Squirrel:リス
    Starling:ムクドリ Stork:コウノトリ Swan:ハクチョウ Tanuki:タヌキ Tern:アジサシ
    Tiger:トラ Toucan:オオハシ Turtle:カメ Wagtail:セキレイ Wallaby:ワラビー
    Wolf:オオカミ Wombat:ウォンバット Wren:ミソサザイ
`;

/** The words that the server draws names from. No two share a translation, so names stay unique. */
export const NAME_WORDS = new Map(
    [...(ADJECTIVES + ANIMALS).matchAll(/(\w+):(\S+)/g)].map(([, word, japanese]) => [
        word,
        japanese,
    ]),
);
