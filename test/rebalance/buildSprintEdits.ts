import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'

/** Converts the output of `generateSprint` to the edits that create it as the sprint 'sprint'. */
export function buildSprintEdits({ members, tasks }) {
  return [
    aTeam(),
    aSprint(),
    ...members.flatMap(({ id, role, capacity }, index) => [
      aMember(`Member ${index + 1}`, { id, role, sortIndex: index }),
      anAllocation(id, capacity),
    ]),
    ...tasks.map(({ id, estimate, assigneeId, status }, index) =>
      aTask(`Task ${index + 1}`, estimate, { id, assigneeId, status }),
    ),
  ]
}
