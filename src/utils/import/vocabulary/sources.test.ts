import { expect, test } from 'vitest'
import { readTasks } from '@/utils/import/readTasks'

// The rows are made up and model-labelled. The headers follow each tracker's export.
// An expected task is [key, title, estimate, assignee, status].
const EXPORTS = [
  {
    name: 'Jira in Portuguese',
    source: 'Jira',
    unit: 'hours',
    text: `Resumo,Chave da item,ID da item,Tipo de item,Status,Responsável,ID do responsável,Estimativa original
Pagamentos,L-1,1,Épico,Tarefas pendentes,,,
Estorno,L-2,2,História,Em andamento,Pessoa A,x1,14400
Recibo,L-3,3,Tarefa,Concluído,,,1800`,
    expected: [
      ['L-2', 'Estorno', 4, 'Pessoa A', 'inProgress'],
      ['L-3', 'Recibo', 0.5, null, 'done'],
    ],
  },
  {
    name: 'Jira in French',
    source: 'Jira',
    unit: 'points',
    text: `Résumé;Clé de ticket;Type de ticket;État;Personne assignée;Champs personnalisés (Story Points);Catégorie d’état
Panier;F-1;Story;Recette;Personne A;2,5;En cours
Reçu;F-2;Tâche;Terminé(e);;1;Terminé`,
    expected: [
      ['F-1', 'Panier', 2.5, 'Personne A', 'inProgress'],
      ['F-2', 'Reçu', 1, null, 'done'],
    ],
  },
  {
    name: 'Jira in German',
    source: 'Jira',
    unit: 'days',
    text: `Zusammenfassung,Vorgangsschlüssel,Status,Projektleiter,Lösung,Zugewiesene Person,Σ Ursprüngliche Schätzung,Ursprüngliche Schätzung
Suche,D-1,In Arbeit,Person Z,,"A, Person",86400,43200
Suche,D-2,Fertig,Person Z,Duplikat,,28800,28800`,
    expected: [['D-1', 'Suche', 1.5, 'A, Person', 'inProgress']],
  },
  {
    name: 'Jira across two kinds of project',
    source: 'Jira',
    unit: 'points',
    text: `Summary,Issue key,Status,Custom field (Story Points),Custom field (Story point estimate)
Search,A-1,Resolved,3.0,
Filters,B-1,Reopened,,5.0`,
    expected: [
      ['A-1', 'Search', 3, null, 'done'],
      ['B-1', 'Filters', 5, null, 'todo'],
    ],
  },
  {
    name: 'Azure DevOps with only remaining work',
    source: 'Azure DevOps',
    unit: 'hours',
    text: `ID,Work Item Type,Title,Assigned To,State,Effort,Original Estimate,Remaining Work,Completed Work
"4","Bug","Crash","Member A <a@example.com>","Resolved","3","0","900","2"`,
    expected: [['4', 'Crash', 900, 'Member A', 'inProgress']],
  },
  {
    name: 'Linear with custom statuses',
    source: 'Linear',
    unit: 'points',
    text: `ID,Team,Title,Status,Estimate,Assignee,Cycle Number,Cycle Name,Started,Completed,Canceled
W-1,Web,Search,Staging,2,,4,,2027-03-01T09:00:00Z,,
W-2,Web,Filters,Live,3,,4,,2027-03-01T09:00:00Z,2027-03-02T09:00:00Z,
W-3,Web,Banner,Parked,1,,4,,,,2027-03-02T09:00:00Z`,
    expected: [
      ['W-1', 'Search', 2, null, 'inProgress'],
      ['W-2', 'Filters', 3, null, 'done'],
    ],
  },
  {
    name: 'GitHub Projects with a unit in brackets',
    source: 'GitHub Projects',
    unit: 'days',
    text: `Title\tURL\tAssignees\tStatus\tSize\tTime spent (h)\tTyömäärä (h)
Search\thttps://example.com/o/web/issues/1\tmember-a, member-b\t🏗 In progress\tXL\t1\t12`,
    expected: [['https://example.com/o/web/issues/1', 'Search', 1.5, 'member-a', 'inProgress']],
  },
  {
    name: 'GitHub Projects with an unknown numeric field',
    source: 'GitHub Projects',
    unit: 'points',
    text: 'Title\tURL\tAssignees\tStatus\tPriority\tPisteet\nDraft\t\t\tTodo\t1\t8',
    expected: [[null, 'Draft', 8, null, 'todo']],
  },
  {
    name: 'GitLab issues',
    source: 'GitLab',
    unit: 'hours',
    text: `Issue ID,URL,Title,State,Author,Author Username,Assignee,Assignee Username,Milestone,Weight,Time Estimate,Time Spent
7,https://example.com/7,Search,Closed,Member Z,z,"Member A, Member B","a, b",M1,3,9000,600`,
    expected: [['7', 'Search', 2.5, 'Member A', 'done']],
  },
  {
    name: 'GitLab work items',
    source: 'GitLab',
    unit: 'hours',
    text: 'ID,IID,Title,Type,State,Assignee,Time Estimate\n9001,7,Search,Issue,Open,,1w 2d 3h',
    expected: [['7', 'Search', 59, null, 'todo']],
  },
  {
    name: 'a ClickUp view',
    source: 'ClickUp',
    unit: 'points',
    text: 'Task ID,Task Name,Assignee,Status,Time Estimate,Points Estimate,Points Estimate Rolled Up\nk1,Search,[Member A],in progress,4,2,9',
    expected: [['k1', 'Search', 2, 'Member A', 'inProgress']],
  },
  {
    name: 'Asana',
    source: 'Asana',
    unit: 'hours',
    text: `Task ID,Created At,Completed At,Name,Section/Column,Assignee,Assignee Email,Parent task,Estimated time
1201,2027-03-01,2027-03-02,Venue,Logistics,Member A,a@example.com,,01:30
1202,2027-03-01,,Badges,Logistics,b@example.com,b@example.com,Venue,10:00`,
    expected: [
      ['1201', 'Venue', 1.5, 'Member A', 'done'],
      ['1202', 'Badges', 10, 'b@example.com', 'todo'],
    ],
  },
  {
    name: 'Trello',
    source: 'Trello',
    unit: 'points',
    text: `Card ID,Card Name,Card URL,Members,Vote Count,List Name,Board Name,Archived
c1,Search,https://example.com/c1,"membera, memberb",4,Doing,Web,false
c2,Old idea,https://example.com/c2,,0,To Do,Web,true`,
    expected: [['c1', 'Search', 0, 'membera', 'inProgress']],
  },
  {
    name: 'Taiga',
    source: 'Taiga',
    unit: 'points',
    text: `id,ref,subject,sprint,owner,assigned_to,assigned_users_full_name,status,is_closed,ux-points,total-points,tasks
901,1,Search,S1,z,a,"Member A,Member B",Ready for test,False,1.0,4.0,"3,4"
902,2,Filters,S1,z,,,Archived,True,,2.0,`,
    expected: [
      ['1', 'Search', 4, 'Member A', 'inProgress'],
      ['2', 'Filters', 2, null, 'done'],
    ],
  },
  {
    name: 'Pivotal Tracker',
    source: 'Pivotal Tracker',
    unit: 'points',
    text: `Id,Title,Iteration,Type,Estimate,Current State,Requested By,URL,Owned By,Owned By,Task,Task Status
11,Search,3,feature,2,delivered,Member Z,,Member A,Member B,Index,completed
12,Crash,3,bug,-1,rejected,Member Z,,,,,
13,Version 2,3,release,,unstarted,Member Z,,,,,`,
    expected: [
      ['11', 'Search', 2, 'Member A', 'inProgress'],
      ['12', 'Crash', 0, null, 'inProgress'],
    ],
  },
  {
    name: 'a sheet where Name is a person and Done is a checkbox',
    source: 'Spreadsheet',
    unit: 'hours',
    text: '#,Name,Task,Estimated hours,Actual hours,Done?\n1,Member A,Search,4,6,TRUE\n2,TBD,Filters,2,,FALSE',
    expected: [
      [null, 'Search', 4, 'Member A', 'done'],
      [null, 'Filters', 2, null, 'todo'],
    ],
  },
  {
    name: 'a sheet where Ticket is a key',
    source: 'Spreadsheet',
    unit: 'points',
    text: 'Ticket,Description,SP,Who,Status\nWEB-1,Search,3,Member A / Member B,Finished',
    expected: [['WEB-1', 'Search', 3, 'Member A', 'done']],
  },
  {
    name: 'a sheet with an unknown title header',
    source: 'Spreadsheet',
    unit: 'points',
    text: 'No.,Thing to build,Owner,Points\n1,Search,Member A,3',
    expected: [[null, 'Search', 3, 'Member A', 'todo']],
  },
]

test.each(EXPORTS)('reads $name', ({ source, unit, text, expected }) => {
  expect(readTasks(text, unit).tasks).toMatchObject(
    expected.map(([key, title, estimate, assignee, status]) => ({
      source,
      key,
      title,
      estimate,
      assignee,
      status,
    })),
  )
})

test.each([
  ['Linear', 'ID,Title,Estimate,Cycle Name\nW-1,Search,3,C1', 'hours'],
  ['Azure DevOps', 'ID,Work Item Type,Title,Effort\n1,Bug,Search,3', 'days'],
  ['Jira', 'Issue key,Summary,Original Estimate\nA-1,Search,28800', 'points'],
])('never converts between points and time in a %s export', (_, text, unit) => {
  expect(readTasks(text, unit).tasks).toMatchObject([{ estimate: 0, hasEstimate: false }])
})
