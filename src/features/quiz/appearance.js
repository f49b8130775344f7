import cafeStoryteller from '../../assets/personality-cafe-storyteller.png';
import crewCaptain from '../../assets/personality-crew-captain.png';
import nightSpark from '../../assets/personality-night-spark.png';
import quietCurator from '../../assets/personality-quiet-curator.png';
import routeMaker from '../../assets/personality-route-maker.png';
import slowWanderer from '../../assets/personality-slow-wanderer.png';
import tableHost from '../../assets/personality-table-host.png';
import trailSeeker from '../../assets/personality-trail-seeker.png';

export const PERSONALITY_PICTURES = {
  cafeStoryteller,
  crewCaptain,
  nightSpark,
  quietCurator,
  routeMaker,
  slowWanderer,
  tableHost,
  trailSeeker,
};

export const QUESTION_ICONS = {
  threeDays: 'map',
  bed: 'bed',
  sharedTable: 'cafe',
  weekBefore: 'calendar',
  firstMorning: 'sunny',
  lastDinner: 'restaurant',
  companion: 'people',
  closedMuseum: 'color-palette',
  afternoon: 'walk',
  nextCity: 'train',
  bestMemory: 'chatbubbles',
  packing: 'briefcase',
};
