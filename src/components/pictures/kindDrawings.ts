import airglow from '@assets/kinds/airglow.svg';
import aleutianAvens from '@assets/kinds/aleutian-avens.svg';
import alpineAccentor from '@assets/kinds/alpine-accentor.svg';
import alpineBlackLily from '@assets/kinds/alpine-black-lily.svg';
import anvilCloud from '@assets/kinds/anvil-cloud.svg';
import aurora from '@assets/kinds/aurora.svg';
import blueJet from '@assets/kinds/blue-jet.svg';
import cirrus from '@assets/kinds/cirrus.svg';
import contrail from '@assets/kinds/contrail.svg';
import eversmannsParnassian from '@assets/kinds/eversmanns-parnassian.svg';
import forestGreenTreeFrog from '@assets/kinds/forest-green-tree-frog.svg';
import glacierMidge from '@assets/kinds/glacier-midge.svg';
import grandala from '@assets/kinds/grandala.svg';
import hakusanPrimrose from '@assets/kinds/hakusan-primrose.svg';
import haloCloud from '@assets/kinds/halo-cloud.svg';
import hayachineEdelweiss from '@assets/kinds/hayachine-edelweiss.svg';
import himalayanJumpingSpider from '@assets/kinds/himalayan-jumping-spider.svg';
import himalayanMonal from '@assets/kinds/himalayan-monal.svg';
import japaneseBeech from '@assets/kinds/japanese-beech.svg';
import japaneseBushWarbler from '@assets/kinds/japanese-bush-warbler.svg';
import japaneseDormouse from '@assets/kinds/japanese-dormouse.svg';
import japaneseGiantSalamander from '@assets/kinds/japanese-giant-salamander.svg';
import japaneseHare from '@assets/kinds/japanese-hare.svg';
import japaneseLarch from '@assets/kinds/japanese-larch.svg';
import japaneseMacaque from '@assets/kinds/japanese-macaque.svg';
import japanesePika from '@assets/kinds/japanese-pika.svg';
import japaneseSerow from '@assets/kinds/japanese-serow.svg';
import japaneseStoat from '@assets/kinds/japanese-stoat.svg';
import japaneseStreamToad from '@assets/kinds/japanese-stream-toad.svg';
import jupiter from '@assets/kinds/jupiter.svg';
import kitadakeso from '@assets/kinds/kitadakeso.svg';
import komakusa from '@assets/kinds/komakusa.svg';
import mariesFir from '@assets/kinds/maries-fir.svg';
import mars from '@assets/kinds/mars.svg';
import meteor from '@assets/kinds/meteor.svg';
import moorlandCloudedYellow from '@assets/kinds/moorland-clouded-yellow.svg';
import nacreousCloud from '@assets/kinds/nacreous-cloud.svg';
import nobleRhubarb from '@assets/kinds/noble-rhubarb.svg';
import noctilucentCloud from '@assets/kinds/noctilucent-cloud.svg';
import norseGrayling from '@assets/kinds/norse-grayling.svg';
import pricklyBluePoppy from '@assets/kinds/prickly-blue-poppy.svg';
import redFlankedBluetail from '@assets/kinds/red-flanked-bluetail.svg';
import redPanda from '@assets/kinds/red-panda.svg';
import redSprite from '@assets/kinds/red-sprite.svg';
import rockPtarmigan from '@assets/kinds/rock-ptarmigan.svg';
import saturn from '@assets/kinds/saturn.svg';
import sikaDeer from '@assets/kinds/sika-deer.svg';
import snowLeopard from '@assets/kinds/snow-leopard.svg';
import snowballPlant from '@assets/kinds/snowball-plant.svg';
import spottedNutcracker from '@assets/kinds/spotted-nutcracker.svg';
import tanuki from '@assets/kinds/tanuki.svg';
import tibetanSnowcock from '@assets/kinds/tibetan-snowcock.svg';
import ufo from '@assets/kinds/ufo.svg';
import venus from '@assets/kinds/venus.svg';
import wildYak from '@assets/kinds/wild-yak.svg';
import type { KindId } from '@src/core/catalogue/kinds';

export const KIND_DRAWINGS: Record<KindId, number> = {
    airglow,
    'aleutian-avens': aleutianAvens,
    'alpine-accentor': alpineAccentor,
    'alpine-black-lily': alpineBlackLily,
    'anvil-cloud': anvilCloud,
    aurora,
    'blue-jet': blueJet,
    cirrus,
    contrail,
    'eversmanns-parnassian': eversmannsParnassian,
    'forest-green-tree-frog': forestGreenTreeFrog,
    'glacier-midge': glacierMidge,
    grandala,
    'hakusan-primrose': hakusanPrimrose,
    'halo-cloud': haloCloud,
    'hayachine-edelweiss': hayachineEdelweiss,
    'himalayan-jumping-spider': himalayanJumpingSpider,
    'himalayan-monal': himalayanMonal,
    'japanese-beech': japaneseBeech,
    'japanese-bush-warbler': japaneseBushWarbler,
    'japanese-dormouse': japaneseDormouse,
    'japanese-giant-salamander': japaneseGiantSalamander,
    'japanese-hare': japaneseHare,
    'japanese-larch': japaneseLarch,
    'japanese-macaque': japaneseMacaque,
    'japanese-pika': japanesePika,
    'japanese-serow': japaneseSerow,
    'japanese-stoat': japaneseStoat,
    'japanese-stream-toad': japaneseStreamToad,
    jupiter,
    kitadakeso,
    komakusa,
    'maries-fir': mariesFir,
    mars,
    meteor,
    'moorland-clouded-yellow': moorlandCloudedYellow,
    'nacreous-cloud': nacreousCloud,
    'noble-rhubarb': nobleRhubarb,
    'noctilucent-cloud': noctilucentCloud,
    'norse-grayling': norseGrayling,
    'prickly-blue-poppy': pricklyBluePoppy,
    'red-flanked-bluetail': redFlankedBluetail,
    'red-panda': redPanda,
    'red-sprite': redSprite,
    'rock-ptarmigan': rockPtarmigan,
    saturn,
    'sika-deer': sikaDeer,
    'snow-leopard': snowLeopard,
    'snowball-plant': snowballPlant,
    'spotted-nutcracker': spottedNutcracker,
    tanuki,
    'tibetan-snowcock': tibetanSnowcock,
    ufo,
    venus,
    'wild-yak': wildYak,
};
