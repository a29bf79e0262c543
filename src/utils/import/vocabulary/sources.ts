import { indexTerms, parseTerms } from '@/utils/import/text'
import type { Source } from '@/utils/import/types'

/** Splits a comma-separated list of signatures. "+" joins the headers of one signature. */
function parseSignatures(list: string): string[][] {
  return list.split(',').map((signature) => parseTerms(signature.replaceAll('+', ',')))
}

/** The first source with a matching signature applies. */
const TRACKERS: readonly Source[] = [
  {
    name: 'Loadline',
    signatures: parseSignatures('Tracker + Tracker key'),
    headers: { source: parseTerms('Tracker') },
    isVerbatim: true,
  },
  {
    name: 'Jira',
    signatures: parseSignatures(`
      Issue key, Work item key, Clave de incidencia, Clave de la incidencia, Chave da item,
      Chave do item, Clé de ticket, Clé du ticket, Vorgangsschlüssel, Summary + Key,
      Summary + Issue Type, Resumen + Clave, Resumo + Chave, Résumé + Clé,
      Zusammenfassung + Schlüssel`),
    timeUnit: 'seconds',
    hasSingleAssignee: true,
  },
  {
    name: 'Azure DevOps',
    signatures: parseSignatures(
      'Work Item Type, Iteration Path, Area Path, Title 1, ID + Assigned To + State',
    ),
    statuses: indexTerms({ inProgress: 'Resolved', todo: 'Design' }),
    containerTypes: parseTerms('Feature'),
    estimateUnit: 'points',
    timeUnit: 'sprint',
    hasSingleAssignee: true,
  },
  {
    name: 'Linear',
    signatures: parseSignatures('Cycle Name, Cycle Number, ID + Team + Title + Creator'),
    headers: {
      sprint: parseTerms('Cycle Number, Cycle Name'),
      started: parseTerms('Started'),
      cancelled: parseTerms('Canceled'),
    },
    estimateUnit: 'points',
    hasSingleAssignee: true,
  },
  {
    name: 'Pivotal Tracker',
    signatures: parseSignatures('Current State'),
    headers: { title: parseTerms('Title, Story') },
    statuses: indexTerms({ inProgress: 'finished, delivered, rejected' }),
    containerTypes: parseTerms('release'),
    estimateUnit: 'points',
    hasSingleAssignee: true,
  },
  {
    name: 'GitLab',
    signatures: parseSignatures(
      'IID, Author Username, Assignee Username, Issue ID + Title + State',
    ),
    timeUnit: 'seconds',
    hasBinaryStatus: true,
  },
  {
    name: 'Trello',
    signatures: parseSignatures('Card Name'),
    headers: { status: parseTerms('List Name, List'), cancelled: parseTerms('Archived') },
  },
  {
    name: 'Asana',
    signatures: parseSignatures('Task ID + Name + Completed At, Section/Column'),
    timeUnit: 'hours',
    hasSingleAssignee: true,
  },
  {
    name: 'ClickUp',
    signatures: parseSignatures(`
      Task Name + List Name, Task Name + Time Estimated, Task Name + Points Estimate,
      Task ID + Task Name + Assignees, Task ID + Task Name + Time Estimate, Task Custom ID`),
    headers: { sprint: parseTerms('List Name, Sprints') },
    timeUnit: 'hours',
  },
  {
    name: 'Taiga',
    signatures: parseSignatures('ref + subject'),
    headers: { assignee: parseTerms('assigned_users_full_name, assigned_to_full_name') },
  },
  {
    name: 'GitHub Projects',
    signatures: parseSignatures('Title + URL'),
    headers: { key: parseTerms('URL') },
    hasUserNamedEstimate: true,
  },
]

export const SPREADSHEET_SOURCE: Source = { name: 'Spreadsheet', signatures: [] }
export const HEADERLESS_SOURCE: Source = { name: null, signatures: [] }

export function detectSource(headerTerms: readonly string[]): Source {
  const terms = new Set(headerTerms)
  const tracker = TRACKERS.find(({ signatures }) =>
    signatures.some((signature) => signature.every((term) => terms.has(term))),
  )
  return tracker ?? SPREADSHEET_SOURCE
}
