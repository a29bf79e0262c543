import { generateSprint } from './generateSprint'

// Prints the input of solve_optima.py: sprints of 8 members and 40 tasks, grouped by profile.

const SEED_COUNT = 20

const profiles = ['points', 'halfHours', 'tenthHours'].flatMap((scale) =>
  [0.85, 1, 1.3].flatMap((loadFactor) => [1, 2].map((skew) => ({ scale, loadFactor, skew }))),
)
const groups = profiles.map((profile) => ({
  profile,
  sprints: Array.from({ length: SEED_COUNT }, (_, index) =>
    generateSprint({ ...profile, seed: index + 1 }),
  ),
}))
console.log(JSON.stringify(groups))
