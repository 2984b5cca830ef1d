import { faBaby } from '@fortawesome/free-solid-svg-icons/faBaby';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBicycle } from '@fortawesome/free-solid-svg-icons/faBicycle';
import { faBook } from '@fortawesome/free-solid-svg-icons/faBook';
import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faBroom } from '@fortawesome/free-solid-svg-icons/faBroom';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faDumbbell } from '@fortawesome/free-solid-svg-icons/faDumbbell';
import { faGraduationCap } from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faPersonRunning } from '@fortawesome/free-solid-svg-icons/faPersonRunning';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';

/** Keys are stored in categories and mapped to native icons; never rename one. */
export const CATEGORY_ICONS = {
  'cloud-sun': faCloudSun,
  moon: faMoon,
  bed: faBed,
  'mug-hot': faMugHot,
  briefcase: faBriefcase,
  'graduation-cap': faGraduationCap,
  'person-running': faPersonRunning,
  dumbbell: faDumbbell,
  bicycle: faBicycle,
  pills: faPills,
  'heart-pulse': faHeartPulse,
  droplet: faDroplet,
  utensils: faUtensils,
  seedling: faSeedling,
  paw: faPaw,
  baby: faBaby,
  house: faHouse,
  broom: faBroom,
  car: faCar,
  plane: faPlane,
  book: faBook,
  music: faMusic,
  wallet: faWallet,
  star: faStar,
};

/** An alarm with no category shows a bell. */
export const getCategoryIcon = category =>
  category ? CATEGORY_ICONS[category.icon] : faBell;
