import aconcagua from '@assets/milestones/aconcagua.svg';
import armstrongLimit from '@assets/milestones/armstrong-limit.svg';
import aso from '@assets/milestones/aso.svg';
import atagoHill from '@assets/milestones/atago-hill.svg';
import daimonji from '@assets/milestones/daimonji.svg';
import daisetsuzan from '@assets/milestones/daisetsuzan.svg';
import everest from '@assets/milestones/everest.svg';
import everestBaseCamp from '@assets/milestones/everest-base-camp.svg';
import fuji from '@assets/milestones/fuji.svg';
import geostationaryOrbit from '@assets/milestones/geostationary-orbit.svg';
import hakusan from '@assets/milestones/hakusan.svg';
import hiyoriyama from '@assets/milestones/hiyoriyama.svg';
import ishizuchi from '@assets/milestones/ishizuchi.svg';
import iss from '@assets/milestones/iss.svg';
import jaxaBalloon from '@assets/milestones/jaxa-balloon.svg';
import kamakuraBuddha from '@assets/milestones/kamakura-buddha.svg';
import karmanLine from '@assets/milestones/karman-line.svg';
import kegonFalls from '@assets/milestones/kegon-falls.svg';
import kilimanjaro from '@assets/milestones/kilimanjaro.svg';
import kitadake from '@assets/milestones/kitadake.svg';
import manaslu from '@assets/milestones/manaslu.svg';
import matterhorn from '@assets/milestones/matterhorn.svg';
import moon from '@assets/milestones/moon.svg';
import nachiFalls from '@assets/milestones/nachi-falls.svg';
import sanbe from '@assets/milestones/sanbe.svg';
import tojiPagoda from '@assets/milestones/toji-pagoda.svg';
import tokyoGovernmentBuilding from '@assets/milestones/tokyo-government-building.svg';
import tokyoSkytree from '@assets/milestones/tokyo-skytree.svg';
import tokyoTower from '@assets/milestones/tokyo-tower.svg';
import tsukuba from '@assets/milestones/tsukuba.svg';
import type { MilestoneId } from '@src/core/catalogue/milestones';

export const MILESTONE_DRAWINGS: Record<MilestoneId, number> = {
    aconcagua,
    'armstrong-limit': armstrongLimit,
    aso,
    'atago-hill': atagoHill,
    daimonji,
    daisetsuzan,
    everest,
    'everest-base-camp': everestBaseCamp,
    fuji,
    'geostationary-orbit': geostationaryOrbit,
    hakusan,
    hiyoriyama,
    ishizuchi,
    iss,
    'jaxa-balloon': jaxaBalloon,
    'kamakura-buddha': kamakuraBuddha,
    'karman-line': karmanLine,
    'kegon-falls': kegonFalls,
    kilimanjaro,
    kitadake,
    manaslu,
    matterhorn,
    moon,
    'nachi-falls': nachiFalls,
    sanbe,
    'toji-pagoda': tojiPagoda,
    'tokyo-government-building': tokyoGovernmentBuilding,
    'tokyo-skytree': tokyoSkytree,
    'tokyo-tower': tokyoTower,
    tsukuba,
};
