import Papa from 'papaparse'

const ASSIGNEES = ['Asha Rao', 'Ben Okafor', 'Carla Diaz', 'Dmitri Volkov']
const POINTS = [1, 2, 3, 5]

/** Tickets PAY-1 to PAY-`count`, assigned round-robin to four people with a fixed estimate each. */
export function buildTickets(count) {
  return Array.from({ length: count }, (_, index) => ({
    Summary: `Ticket ${index + 1}`,
    'Issue key': `PAY-${index + 1}`,
    'Issue Type': 'Story',
    Status: 'To Do',
    Assignee: ASSIGNEES[index % 4],
    Sprint: 'PAY Sprint 1',
    'Custom field (Story Points)': POINTS[index % 4],
  }))
}

export const formatJiraExport = (tickets) => Papa.unparse(tickets)
