import { APR, AUG, FEB, JAN, JUL, JUN, MAR, MAY, NOV, OCT, SEP } from '../months';

// Assumes the northern tropics' dry season from January to April and rains from May.
export const TROPICAL_CALENDAR = [
  ['testSoil', JAN],
  ['waterIfDry', JAN],
  ['waterIfDry', FEB],
  ['regularFeed', FEB, 1, 20],
  ['waterIfDry', MAR],
  ['sprayWeeds', MAR, 1, 20],
  ['sharpenBlade', MAR],
  ['waterIfDry', APR],
  ['regularFeed', APR, 15, 30],
  ['clearDrains', APR],
  ['aerate', MAY],
  ['topdress', MAY],
  ['sowPatches', JUN],
  ['regularFeed', JUL, 1, 20],
  ['checkPests', AUG],
  ['sharpenBlade', SEP],
  ['sprayWeeds', SEP, 10, 30],
  ['regularFeed', OCT, 1, 20],
  ['checkDisease', NOV],
];
