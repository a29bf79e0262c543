import { indexTerms, parseTerms } from '@/utils/import/text'
import type { EstimateUnit, StatusMapping } from '@/utils/import/types'

export const STATUS_TERMS = indexTerms<StatusMapping>({
  todo: `
    To Do, Todo, Open, Opened, Reopened, New, Backlog, Sprint Backlog, Product Backlog, Icebox,
    Triage, Ready, Ready for Dev, Ready for Development, Selected for Development, Approved,
    Committed, Proposed, Planned, Pending, Next, Up Next, Not Started, Not Done, No Status,
    unscheduled, unstarted, Tareas por hacer, Por hacer, Pendiente, Abierta, Abierto, Nueva, Nuevo,
    Sin empezar, Tarefas pendentes, Itens pendentes, A fazer, Para fazer, Pendente, Aberto, Aberta,
    Novo, Nova, Não iniciado, À faire, Ouvert, Ouverte, Nouveau, Zu erledigen, Aufgaben, Offen, Neu,
    Da fare, Te doen, К выполнению, 未着手, 未対応, 待办`,
  inProgress: `
    In Progress, InProgress, In Process, Doing, Active, Started, Ongoing, WIP, Working,
    Working on it, Work in Progress, In Development, In Dev, Development, In Review, Review,
    Code Review, In Code Review, Peer Review, Under Review, Needs Review, Ready for Review,
    Ready for test, Ready for Testing, Ready for QA, In Test, In Testing, Testing, Test, QA, In QA,
    En curso, En progreso, En proceso, En desarrollo, En revisión, En pruebas, Em andamento,
    Em progresso, Em desenvolvimento, Em revisão, Em análise, Em teste, Fazendo, En cours, En revue,
    Revue en cours, En cours de revue, En test, In Arbeit, In Bearbeitung, Wird ausgeführt,
    In Prüfung, Wird überprüft, In corso, Bezig, В работе, 進行中, 対応中, 进行中`,
  done: `
    Done, Closed, Complete, Completed, Accepted, Resolved, Finished, Delivered, Fixed, Released,
    Shipped, Finalizada, Finalizado, Listo, Hecho, Hecha, Terminado, Terminada, Completado,
    Completada, Cerrado, Cerrada, Resuelto, Resuelta, Concluído, Concluída, Itens concluídos, Feito,
    Pronto, Fechado, Fechada, Resolvido, Terminé, Terminée, Terminé(e), Fini, Fait, Fermé, Fermée,
    Résolu, Résolue, Fertig, Erledigt, Geschlossen, Abgeschlossen, Gelöst, Fatto, Completato, Klaar,
    Готово, 完了, 已完成`,
  skip: `
    Canceled, Cancelled, Removed, Deleted, Duplicate, Duplicated, Won't Do, Won't Fix, WontFix,
    Not Planned, Rejected, Declined, Abandoned, Dropped, Obsolete, Cancelado, Cancelada, Duplicado,
    Duplicada, Descartado, Descartada, No se hará, Removido, Não será feito, Annulé, Annulée,
    Doublon, Abandonné, Abgebrochen, Storniert, Verworfen, Duplikat`,
})

export const UNIT_TERMS = indexTerms<EstimateUnit>({
  points: 'p, pt, pts, point, points, sp, story point, story points, puntos, pontos, Punkte',
  weeks: 'w, wk, wks, week, weeks, semana, semanas, semaine, semaines, Woche, Wochen',
  days: 'd, day, days, man days, person days, día, días, j, jour, jours, Tag, Tage, Tagen, 日, 人日',
  hours:
    'h, hr, hrs, hs, hour, hours, hora, horas, heure, heures, Std, Stunde, Stunden, ч, 時間, 小时',
  minutes: 'm, min, mins, minute, minutes, minuto, minutos, Minuten, 分',
  seconds: 'sec, secs, second, seconds, segundos, secondes, Sekunden',
  milliseconds: 'ms, milliseconds',
})

/** Item types that group other items, so that importing them would count work twice. */
export const EPIC_TYPES = parseTerms('Epic, Épica, Épico, Épique, Épopée, Epos, Initiative')

/** Cell values that mean "no value". Punctuation such as "-" or "?" normalizes to the empty term. */
export const BLANK_TERMS = new Set(
  parseTerms(`
    -, n/a, #N/A, none, null, tbd, tbc, nobody, no one, unassigned, not assigned, no assignee,
    unestimated, no estimate, no sprint, sin asignar, não atribuído, sem responsável, non assigné,
    non attribué, nicht zugewiesen`),
)

export const TRUE_TERMS = new Set(
  parseTerms('true, yes, y, x, 1, done, sí, sim, oui, ja, verdadero, verdadeiro, vrai, wahr'),
)

export const TOTAL_WORDS = new Set(
  parseTerms(
    'total, totals, subtotal, sum, totales, totais, totaux, suma, soma, somme, Summe, Gesamt, Gesamtsumme, 合計',
  ),
)

/** Words that may accompany a total word in the label of a total row, as in "Sprint total". */
export const TOTAL_QUALIFIERS = new Set(
  parseTerms(
    'grand, sub, sprint, team, story, estimate, estimated, effort, general, geral, of, de',
  ),
)
