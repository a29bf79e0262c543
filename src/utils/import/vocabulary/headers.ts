import { indexTerms, parseTerms } from '@/utils/import/text'
import type { EstimateUnit, NamedField } from '@/utils/import/types'

/** The headers of each field in order of precedence. A header must match a whole term. */
export const FIELD_HEADERS: Record<NamedField, readonly string[]> = {
  title: parseTerms(`
    Summary, Resumen, Resumo, Résumé, Zusammenfassung, Title, Título, Titre, Titel, Titolo,
    Task Name, Task Title, Task Summary, Card Name, Issue Title, Issue Name, Issue Summary, Subject,
    Nombre de la tarea, Nome da tarefa, Nom de la tâche, Aufgabenname, Task, Tasks, Tarea, Tareas,
    Tarefa, Tarefas, Tâche, Tâches, Aufgabe, Aufgaben, Attività, Taak, Zadanie, Задача, Название,
    タスク, タスク名, タイトル, 件名, 任务, 标题, 제목, Task Description, Story Title, Story Name,
    User Story, User Stories, Story, Stories, Historia de usuario, História de usuário, Work Item,
    Backlog Item, Product Backlog Item, Item Name, Item, Issue, Ticket, Activity, Actividad,
    Atividade, Deliverable, Feature, Work, What, Name, Nombre, Nome, Nom, Description, Descripción,
    Descrição, Beschreibung`),
  key: parseTerms(`
    Issue key, Work item key, Clave de incidencia, Clave de la incidencia, Chave da item,
    Chave do item, Clé de ticket, Clé du ticket, Vorgangsschlüssel, Tracker key, Key, Clave, Chave,
    Clé, Schlüssel, IID, Task ID, Card ID, Ticket ID, Work Item ID, Issue ID, Ref, ID, Identifier,
    Story ID, Item ID`),
  id: parseTerms(`
    Issue id, Work item id, ID de la incidencia, ID de incidencia, ID da item, ID do item,
    ID de ticket, ID du ticket, Vorgangs-ID, Task ID, ID`),
  parent: parseTerms(`
    Parent id, Parent, Parent key, Parent issue, Parent IID, Parent task ID, Parent task, Principal,
    ID principal, Clave principal, Padre, Pai, ID do pai, Chave pai, ID parent, ID du parent,
    Clé parent, Übergeordnet, Übergeordnete ID, Übergeordnetes Element`),
  assignee: parseTerms(`
    Assignee, Assignees, Assignee(s), Assignee Name, Persona asignada, Responsável,
    Personne assignée, Zugewiesene Person, Bearbeiter, Assigned To, Assigned, Owned By, Owner,
    Owners, Task Owner, Responsible, Responsable, Responsables, Responsáveis, Asignado, Asignado a,
    Atribuído a, Assigné, Assigné à, Attribué à, Zuständig, Verantwortlich, Verantwortlicher,
    Zugewiesen an, Assegnatario, Исполнитель, 担当者, 担当, 负责人, 담당자, Members, Member,
    Team Member, Person, Who, Developer, Engineer, Resource, Assignee Username, Assignee Email`),
  status: parseTerms(`
    Status, Current State, State, Task Status, Issue Status, Estado, Estatus, État, Statut, Stato,
    Situação, Zustand, Статус, ステータス, 状態, 状态, 상태, Section/Column, Stage, Progress`),
  statusCategory: parseTerms(`
    Status Category, State Category, Categoría de estado, Categoría del estado, Categoria do status,
    Categoria de status, Catégorie d'état, Catégorie de l'état, Statuskategorie`),
  resolution: parseTerms('Resolution, Resolución, Resolução, Lösung'),
  sprint: parseTerms(`
    Sprint, Sprints, Sprint Name, Sprint #, Sprint Number, Iteration Path, Iteration, Iteración,
    Iteração, Cycle Name, Cycle, Milestone`),
  type: parseTerms(`
    Issue Type, Work Item Type, Work Type, Tipo de Incidencia, Tipo de actividad, Tipo de item,
    Tipo do item, Type de ticket, Vorgangstyp, Story Type, Task Type, Type, Tipo, Typ`),
  completed: parseTerms(`
    Completed At, Completed On, Date Completed, Completed, Complete, is_closed, Done`),
  source: [],
  started: [],
  cancelled: [],
}

/** A column with one of these headers holds people when another column holds the title. */
export const PERSON_NAME_HEADERS = parseTerms('Name, Nombre, Nome, Nom')

/** `time` is a duration in an unstated unit. `unspecified` may be points or a duration. */
export type EstimateKind = EstimateUnit | 'time' | 'unspecified'

export const ESTIMATE_HEADERS = indexTerms<EstimateKind>({
  points: `
    Story Points, Story Point, StoryPoints, Story point estimate, Story points estimate, Points,
    Point, Pts, SP, Sprint Points, total-points, Weight, Puntos, Puntos de historia,
    Estimación de puntos de historia, Pontos, Pontos de história, Points d'effort,
    Points d'histoire, Punkte, Story-Punkte, ポイント`,
  hours: 'Hours, Hrs, Total Hours, Man Hours, Person Hours, Horas, Heures, Stunden, Ore, Часы',
  days: 'Days, Man Days, Person Days, Días, Jours, Tage, Personentage, Giorni',
  minutes: 'Minutes, Mins, Minutos, Minuten',
  milliseconds: 'Time Estimated, Task Time Estimated',
  time: `
    Original Estimate, Estimación original, Estimativa original, Estimation originale,
    Estimation d'origine, Ursprüngliche Schätzung, Time Estimate, Time Estimated Text,
    Estimated time, Est. time, Tiempo estimado, Tempo estimado, Temps estimé, Geschätzte Zeit,
    Duration, Duración, Duração, Durée, Dauer, Remaining Work, Remaining Estimate`,
  unspecified: `
    Estimate, Estimates, Estimated, Estimation, Est, Initial Estimate, Effort, Estimated Effort,
    Effort Estimate, Planned, Size, Estimación, Estimado, Estimadas, Estimados, Esfuerzo,
    Estimativa, Esforço, Estimées, Charge, Schätzung, Geschätzte, Aufwand, Stima, Schatting, Оценка,
    見積もり, 見積, 工数, 估算, 추정`,
})

/** Jira wraps the name of a custom field, as in "Custom field (Story Points)". */
export const CUSTOM_FIELD_PREFIXES = parseTerms(`
  Custom field, Campo personalizado, Champs personnalisés, Champ personnalisé,
  Benutzerdefinierte Felder, Benutzerdefiniertes Feld`)

/** Words that mark a numeric column, such as "Time spent (h)", as something other than an estimate. */
export const NON_ESTIMATE_WORDS = parseTerms(`
  Σ, ∑, #, spent, actual, actuals, logged, tracked, completed, done, worked, elapsed, rolled, age,
  cycle, lead, capacity, available, variance, progress, priority, rank, order, value, sprint,
  iteration, milestone, id, number, real, reales, reais, gasto, invertido, passé, réel, ist,
  tatsächlich, prioridad, prioridade, priorité, priorität, 実績`)

/** Remaining work shrinks during a sprint, so it is read only when no other estimate exists. */
export const REMAINING_WORDS = parseTerms('remaining, left, restante, restantes, restant, rest')
