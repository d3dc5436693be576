export const SEVERITY_LABELS = { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' };

export const SEVERITY_EFFECTS = {
  mild: 'Sessions in this sport stay easy and are 30% shorter.',
  moderate: 'This sport is swapped for easy training in another.',
  severe: 'This sport is removed. Please see a physio or doctor.',
};
