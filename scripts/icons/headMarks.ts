// Head coordinates: a circle of radius 10 around the origin, facing right, with the eye at (3.6, -2).
import { createEllipse } from './geometry';
import {
  createAppendage,
  createLine,
  createPatch,
  createSpots,
  createWash,
  type Mark,
} from './marks';

const FACIAL_DISC_PATH =
  'M1 -3.6 C4 -7.6 9.2 -5 9 0.4 C9 5 5 7 1 6.4 C-3 7 -7 5 -7 0.4 C-7.2 -5 -2 -7.6 1 -3.6Z';
const BANDIT_MASK_PATH = 'M13 -6.5 Q5 -6.5 0 -4.6 Q-5 -2 -7.5 7 Q1 6 8 2.2 L13 2Z';
const THIN_MASK_PATH = 'M12 -4 Q4 -5 -5 -5 Q0 1.2 6 0.8 L12 1Z';

const CROWN_MARKS: Record<string, Mark> = {
  crown: createPatch('M13 -3 Q5 -6.4 -1 -5.6 Q-8 -4.5 -12 2 L-14 -13 L13 -13Z'),
  skullcap: createPatch('M13 -1 Q4 -2.4 -2 -2.6 Q-8 -2.4 -13 0 L-13 -13 L13 -13Z'),
  cap: createPatch('M13 0 Q4 1 -2 0.2 Q-8 0.4 -13.6 4.4 L-15 -13 L13 -13Z'),
  rearCap: createPatch('M0 -12 Q2 -3 -3 0 Q-8 4 -14 6 L-14 -12Z'),
  forecrown: createPatch('M13 0 L8 -1 Q6 -4.5 2 -4.8 Q-2 -6 -3 -12 L13 -12Z'),
  forehead: createWash(createEllipse(9, -5, 5, 6)),
  foreheadSpot: createPatch(createEllipse(9.4, -4, 2.9, 2.8)),
  foreheadBar: createLine('M7.4 -7.6 L4.2 -5.2', 1.9),
  blaze: createPatch('M13 -2 Q5 -5.6 0 -5.8 Q-5 -6 -9 -8 L-6 -13 L13 -13Z'),
  crownPatch: createPatch(createEllipse(0, -9.6, 6, 3.3)),
  crownStripe: createLine('M8.6 -5.2 Q5 -9.4 -1 -9.3 Q-5 -9 -8 -6', 2),
  nape: createPatch(createEllipse(-11, 0, 5.6, 8.5)),
  napeSpot: createPatch(createEllipse(-8.4, -5.4, 3.8, 3.6)),
  napeBar: createLine('M-11 -1.5 Q-8.4 -1.5 -7 0.6', 2.4),
  hood: createPatch('M-12 -13 L-11 -2 Q-5 9 10 11.5 L15 8 L15 -13Z'),
  headSpots: createSpots([-8, 4, -8.4, -6], 6, 2, 0.9),
};

const EYE_MARKS: Record<string, Mark> = {
  eyebrow: createPatch(
    'M10 -3.6 Q4 -7.2 -2 -6.2 Q-7.5 -5 -10.5 -0.6 Q-4 -3.6 2 -3.4 Q6 -3.6 10 -2Z',
  ),
  browLine: createLine('M8 -4.6 Q0 -7 -7.5 -3.4', 1.2),
  browRidge: createLine('M0.4 -4.6 Q4 -4.4 7 -2.6', 1),
  rearBrow: createLine('M2.6 -4.6 Q-3 -5 -8 -1.4', 1.7),
  eyeline: createPatch('M11 -1.6 L3.6 -3.1 Q-4 -3.6 -11 0.2 Q-3 -0.8 3.6 -0.9 L11 0.4Z'),
  thinEyeline: createLine('M11 -0.8 L3.6 -2 Q-1 -2.6 -5.5 -2', 1.2),
  eyeBand: createPatch('M11 -1.6 L4 -3.8 Q-4 -3.6 -12 -0.5 L-12 4 Q-4 2.6 3.6 0.2 L11 0Z'),
  eyePatch: createPatch('M6.6 -2 Q5 -6 -2 -5.4 Q-10 -4 -12 7 Q-6 1 0 0.8 Q6 1.4 6.6 -2Z'),
  mask: createPatch('M12 -3 Q4 -4.8 -2 -3.8 Q-8 -2.4 -7.5 2.4 Q-2 4 4 1.4 L12 1.2Z'),
  thinMask: createPatch(THIN_MASK_PATH),
  maskRim: createLine(THIN_MASK_PATH, 1.5),
  banditMask: createPatch(BANDIT_MASK_PATH),
  banditRim: createLine('M13 -6.5 Q5 -6.5 0 -4.6 Q-5 -2 -6.8 4', 3.2),
  lores: createPatch('M12 -3 L3.6 -3.8 L2.6 -0.2 L12 2.2Z'),
  loreSpot: createPatch(createEllipse(7.2, -3.6, 2, 1.3)),
  eyering: createPatch(createEllipse(3.6, -2, 2.8)),
  eyeArcs: createLine('M2 -4.1 Q3.6 -5.1 5.2 -4.1 M2.2 0.2 Q3.6 1 5 0.2', 1.1),
  spectacles: createLine(`${createEllipse(3.6, -2, 2)} M5.6 -3.2 L9.6 -3`, 1.9),
  eyeSpot: createPatch(createEllipse(0.4, -2, 1.2, 1)),
  eyeSkin: createPatch(createEllipse(4.4, 0.4, 4.6, 6.2)),
  comb: createLine('M1.4 -4.8 Q3.6 -6.4 5.8 -4.8', 2),
};

const FACE_MARKS: Record<string, Mark> = {
  wholeFace: createPatch(createEllipse(5, 1.5, 9, 7.5)),
  faceWash: createWash(createEllipse(5, -1, 11, 11)),
  face: createPatch('M12 0 L-1 -1 Q-8 -1 -8 3.5 Q-5 9 3 9 L12 6Z'),
  jayFace: createPatch('M11 -2.6 Q5 -6.6 -1 -5 Q-7 -3 -5 4 L0 10 L12 6Z'),
  jayCollar: createLine('M-7.5 -5.4 Q-4.6 -3 -5.6 1.6 Q-5 10.5 9.5 13.6', 2.2),
  cheek: createPatch('M7.5 0.4 Q2 -0.8 -3 -1.2 Q-8 0 -6.4 4 Q-1 7.4 7.5 1.6Z'),
  cheekRim: createLine('M-5 -2.4 Q-9 3 -4 6.4 Q0 8 3 6.4', 1.6),
  cheekSpot: createPatch(createEllipse(6.4, 2.8, 2.7)),
  earSpot: createPatch(createEllipse(-3, 1, 2.3, 1.9)),
  earFan: createLine('M1 -2 L-7 -5 M1 -2 L-8 -2 M1 -1.6 L-7.4 1.4 M1 -1 L-5 4', 1.3),
  neckPatch: createPatch(createEllipse(-2.4, 5.4, 4.4, 4.6)),
  neckSpot: createLine('M-1.6 6 L0.8 7', 2),
  neckSac: createPatch(createEllipse(0.6, 13, 4)),
  faceRim: createPatch(createEllipse(11.4, 0.6, 4.4, 6.6)),
  faceCrescent: createPatch('M6 -7.4 Q11.6 -2 9 6 L3.6 6.4 Q8 0.6 6 -7.4Z'),
  muzzle: createPatch('M12 -5.4 Q6 -5.4 2 -4 Q0 -1 2.6 2.4 Q3.6 8 9 11 L14 9Z'),
  shield: createPatch(createEllipse(10.4, -3, 3, 4)),
  moustache: createLine('M10 0.6 Q3 2 -5 6', 1.8),
  faceStripe: createLine('M10 0.2 Q1 1 -2.6 4 Q-5 10 4 19', 2.6),
  malar: createPatch('M9 2.4 Q3 3.4 -1.4 7 Q-0.6 9.6 1.8 9 Q4.6 4.8 9 3.4Z'),
  whisker: createPatch('M9 2 Q2 5.4 -4 5.6 L-12 4 L-12 8 L-3 8.6 Q4 7 9 3Z'),
  sideburn: createPatch('M1.2 -2 L6 -2 Q6 4 2.6 8 Q-0.8 5 1.2 -2Z'),
  sideburns: createLine('M4 0 Q4.4 3.6 3 7 M-3 -2 Q-4 1.6 -3.2 5', 2.3),
  chinstrap: createPatch('M-3.6 -4.4 Q-0.6 -5 0.4 -0.6 Q2 3.6 7.5 6 L3 11 Q-7 7 -3.6 -4.4Z'),
  bridle: createLine('M1 0 Q-3.6 2 -3 6.6 Q0 12 9 12.6', 1.5),
};

const THROAT_MARKS: Record<string, Mark> = {
  throat: createPatch('M14 1.6 L8 2 C2 2.6 -2.6 6 -5.6 13 L4 14 L14 13Z'),
  chin: createPatch('M14 2 L8 2.4 Q4 3.6 1.4 7 Q4 10.6 14 10Z'),
  bib: createPatch('M14 2 L8.4 2.4 Q3 4.6 -1 10 Q1 14 14 14Z'),
  gorget: createPatch('M14 1 L7 1 Q0 0.6 -3.6 8 Q1 12.6 14 12.6Z'),
  throatStreaks: createLine('M7 3.6 L2.6 7.6 M8 4.8 L5.2 9.4 M9.2 5.6 L7.8 10', 0.8),
};

/** Owls face the viewer, with their eyes at (-2.6, -0.6) and (4.6, -0.6). */
const OWL_MARKS: Record<string, Mark> = {
  facialDisc: createPatch(FACIAL_DISC_PATH),
  discRim: createLine(FACIAL_DISC_PATH, 1.4),
  heartFace: createPatch(
    'M1 -4 C4 -8.6 9.4 -5.6 8.8 0 Q8 6 1 9 Q-6 6 -6.8 0 C-7.4 -5.6 -2 -8.6 1 -4Z',
  ),
  owlBrows: createLine('M-4.8 -3.8 Q-1 -4.6 1 -1 Q3 -4.6 6.8 -3.8', 1),
  eyeSockets: createPatch(`${createEllipse(-3, -0.5, 3, 2.6)} ${createEllipse(5, -0.5, 3, 2.6)}`),
  earTufts: createAppendage('M-8.6 -5 L-9.4 -13 Q-4 -11 -1 -6Z M8.6 -5 L10 -13 Q5 -11 2.6 -6Z'),
  shortTufts: createAppendage('M-8.6 -5 L-8 -10.4 L-3 -7Z M8.6 -5 L8.4 -10.4 L3 -7Z'),
};

const APPENDAGE_MARKS: Record<string, Mark> = {
  peak: createAppendage('M7 -6.8 Q2 -11.4 -4.6 -11.4 Q-9 -10.4 -10.5 -1 Q-2 -6.6 7 -6.8Z'),
  crest: createAppendage(
    'M8 -5.8 Q3 -13 -11.4 -16 L-9.4 -12 L-12 -11.4 Q-8.6 -8 -10 -3 Q-2 -7 8 -5.8Z',
  ),
  tallCrest: createAppendage(
    'M8 -5.8 Q4 -14 -8.6 -20 L-7.6 -15.4 L-10.8 -15.4 Q-8 -9 -10 -3 Q-2 -7 8 -5.8Z',
  ),
  crestTip: createWash(createEllipse(-9, -17, 7, 5)),
  sweptCrest: createAppendage('M7 -7 Q0 -12.6 -17 -12 Q-11 -8 -10.2 -2 Q-2 -7 7 -7Z'),
  shaggyCrest: createAppendage(
    'M8 -5.8 L3 -13 L1.6 -11 L-3.6 -15.4 L-4 -12 L-11 -14 L-9.4 -10 L-15.6 -9 L-11.6 -6 L-15.6 -2.6 L-10 -1.4 Q-2 -6 8 -5.8Z',
  ),
  napeCrest: createAppendage(
    'M-2 -8.6 L-14.6 -7.6 L-11.6 -5.6 L-16 -3.4 L-12 -2.4 L-14.6 1 L-8 -1Z',
  ),
  mane: createAppendage('M7 -6.4 C0 -13 -15 -9 -17.6 9 Q-10 7 -6 2Z'),
  fanCrest: createAppendage('M8 -5.4 C5 -18 -18 -18 -18 -1 Q-15 6 -7 6Z'),
  fanPatch: createPatch('M0.4 -2 L-3 -11.6 C-11 -13 -16.6 -7 -15.8 -0.6 Q-8 3 0.4 -2Z'),
  plume: createAppendage('M-4 -7.6 Q-16 -8 -25 1.6 Q-15 -4.4 -6 -4.4Z'),
  topknot: createAppendage(
    'M2 -8.6 C0 -17 6 -23 11 -19.4 C13.6 -16 9 -13.6 7 -15.4 Q4 -15.6 3.6 -8.6Z',
  ),
  spike: createAppendage('M0 -9 Q-2 -19 -9 -26 Q-7 -17 -3.6 -8.6Z'),
  horns: createAppendage('M8 -6.2 Q2 -8.4 -4.6 -13.6 Q-2 -6 6.4 -4.6Z'),
  knob: createAppendage(createEllipse(11.4, -3.6, 3.2, 2.8)),
  wattle: createAppendage('M9 3 Q12 18 5.6 20 Q0 16 3 6Z'),
  hackles: createAppendage('M9.2 4 L10.8 9.4 L9.6 9 L10.6 13 L9 12.4 L9.4 16.6 L3 10Z'),
  throatSac: createAppendage(createEllipse(2, 10, 9, 7.5)),
};

export const HEAD_MARKS: Record<string, Mark> = {
  ...CROWN_MARKS,
  ...EYE_MARKS,
  ...FACE_MARKS,
  ...THROAT_MARKS,
  ...OWL_MARKS,
  ...APPENDAGE_MARKS,
};
