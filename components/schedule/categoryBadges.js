/** IconBadge props by task category. */
export const CATEGORY_BADGES = {
  mowing: { icon: 'mower', tone: 'primary' },
  watering: { icon: 'water', tone: 'info' },
  fertilizing: { icon: 'sack', tone: 'premium' },
  weedControl: { icon: 'flower', tone: 'warning' },
  aeration: { icon: 'pitchfork', tone: 'warning' },
  seeding: { icon: 'sprout', tone: 'primary' },
  seasonalPrep: { icon: 'leaf-maple', tone: 'info' },
  other: { icon: 'clipboard-check-outline', tone: 'neutral' },
};
