/** Builds solver members from capacities by member id. */
export function buildMembers(capacities, roles = {}) {
  return Object.entries(capacities).map(([id, capacity]) => ({ id, capacity, role: roles[id] }))
}

export function buildTask(id, estimate, assigneeId, fields = {}) {
  return { id, estimate, assigneeId, status: 'todo', ...fields }
}
