import { listSafetyObjectives } from './safety-objectives.rules';

// Each string is one column of the table: the initial of the robustness of all 17 objectives.
it.each([
  ['I', 'nnlnnnllllllnnnln'],
  ['II', 'lnlnnllmllllnnlln'],
  ['III', 'mlmnllmhmmmmlllmm'],
  ['IV', 'hmmmmmmhmhmmmmmmh'],
  ['V', 'hhhhhhhhhhhhhmmhh'],
  ['VI', 'hhhhhhhhhhhhhhhhh'],
])('lists the robustness of every objective at SAIL %s', (sail, expectedInitials) => {
  const initials = listSafetyObjectives(sail).map(({ robustness }) => robustness[0]);

  expect(initials.join('')).toBe(expectedInitials);
});
